import {useState} from 'react';
import {View} from 'react-native';
import ActionRow from '../../components/feature/arranger/ActionRow';
import ArrangerSheets from '../../components/feature/arranger/ArrangerSheets';
import EditorDrawer from '../../components/feature/arranger/EditorDrawer';
import Timeline from '../../components/feature/arranger/Timeline';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import useArranger from '../../hooks/arranger/useArranger';
import useArrangerShortcuts from '../../hooks/arranger/useArrangerShortcuts';
import useClipActions from '../../hooks/arranger/useClipActions';
import useLayout from '../../hooks/useLayout';
import styles from './Arranger.style';

const Arranger = () => {
  const arranger = useArranger();
  const actions = useClipActions(arranger);

  const hasTracks = arranger.rows.length > 0;
  const showsEditor = useLayout().isTablet && hasTracks;
  // Copy, paste, delete and the arrows go to whichever half was touched last.
  const [editorOwnsKeys, setEditorOwnsKeys] = useState(false);
  useArrangerShortcuts(arranger, actions, !(showsEditor && editorOwnsKeys));

  return (
    <ProjectFrame title={arranger.song.project.name}>
      <View
        style={styles.arranger}
        onPointerDown={() => setEditorOwnsKeys(false)}>
        <Timeline arranger={arranger} onOpenClip={actions.open} />
        {hasTracks && <ActionRow arranger={arranger} actions={actions} />}
      </View>
      {showsEditor && (
        <EditorDrawer
          ownsKeys={editorOwnsKeys}
          onOwnsKeysChange={setEditorOwnsKeys}
        />
      )}
      <ArrangerSheets arranger={arranger} actions={actions} />
    </ProjectFrame>
  );
};

export default Arranger;
