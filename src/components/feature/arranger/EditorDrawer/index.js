import {clamp} from 'lodash-es';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import useLayout from '../../../../hooks/useLayout';
import Chip from '../../../common/Chip';
import PatternEditorPane from '../../editor/PatternEditorPane';
import styles from './style';

/** Shares of the window's height. */
const FIRST_SHARE = 0.44;
const LEAST_SHARE = 0.35;
const MOST_SHARE = 0.68;

/** The Pattern Editor under a tablet's Arranger. Its grip resizes it, or folds it away on a tap. */
const EditorDrawer = ({isOpen, onOpenChange, ownsKeys, onOwnsKeysChange}) => {
  const {height} = useLayout();
  const [share, setShare] = useState(FIRST_SHARE);

  const drag = useRef(null);

  const pan = usePanGesture({
    runOnJS: true,
    onBegin: () => (drag.current = null),
    onActivate: ({absoluteY}) => {
      drag.current = {bottomY: absoluteY + (isOpen ? share * height : 0)};
      onOpenChange(true);
    },
    onUpdate: ({absoluteY}) =>
      setShare(
        clamp(
          (drag.current.bottomY - absoluteY) / height,
          LEAST_SHARE,
          MOST_SHARE,
        ),
      ),
  });

  // A mouse clicks at the end of a drag too.
  const toggle = () => {
    onOpenChange(drag.current !== null || !isOpen);
    drag.current = null;
    onOwnsKeysChange(false);
  };

  return (
    <View>
      {isOpen && (
        <View
          style={[styles.editor, {height: Math.round(share * height)}]}
          onPointerDown={() => onOwnsKeysChange(true)}>
          <PatternEditorPane ownsKeys={ownsKeys} />
        </View>
      )}
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.grip}>
          <Chip
            label="Editor"
            icon={ChevronsUpDown}
            aria-expanded={isOpen}
            onPress={toggle}
          />
        </View>
      </GestureDetector>
    </View>
  );
};

export default EditorDrawer;
