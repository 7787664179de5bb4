import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';
import usePresets from '../../../../hooks/usePresets';
import Card from '../../../common/Card';
import IconButton from '../../../common/IconButton';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import PresetSheet from '../PresetSheet';
import styles from './style';

/** Names a slot's preset, steps through the others and opens their list. `children` end the row. */
const PresetBar = ({slot, style, children}) => {
  const presets = usePresets(slot);
  const [isListOpen, setListOpen] = useState(false);
  const hasNone = presets.all.length === 0;
  return (
    <View style={[styles.row, style]}>
      <Card style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label="Previous preset"
          disabled={hasNone}
          onPress={presets.choosePrevious}
        />
        <Touchable
          label={['Presets', slot.presetName].filter(Boolean).join(', ')}
          onPress={() => setListOpen(true)}
          style={styles.name}>
          <Label variant="control" lines={1} style={styles.shrinks}>
            {slot.presetName ?? 'Presets'}
          </Label>
          {presets.isEdited && <Label variant="caption">edited</Label>}
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label="Next preset"
          disabled={hasNone}
          onPress={presets.chooseNext}
        />
      </Card>
      {children}
      {isListOpen && (
        <PresetSheet
          slot={slot}
          presets={presets}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
};

export default PresetBar;
