import {memo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import usePlayableRows from '../../../../hooks/editor/usePlayableRows';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import styles from './style';

/** The rows' names, which are pads: they play, and can be recorded. */
const PadNames = ({track, rows, rowPx, width, cursorPitch, onPress}) => {
  const {gesture, heldPitches} = usePlayableRows(
    track.id,
    ({y}) => rows[Math.floor(y / rowPx)]?.pitch,
    onPress,
  );
  const inkOf = pitch =>
    pitch === cursorPitch ? colors.selectedText : colors.text;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View role="group" aria-label="Pads" collapsable={false} style={{width}}>
        {rows.map(({pitch, name}) => {
          const isHeld = heldPitches.includes(pitch);
          return (
            <View key={pitch} style={[styles.padPlace, {height: rowPx}]}>
              <View
                style={[styles.pad, isHeld && {backgroundColor: track.color}]}>
                <Label
                  lines={2}
                  color={isHeld ? colors.onAccent : inkOf(pitch)}
                  style={styles.padName}>
                  {name}
                </Label>
              </View>
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
};

export default memo(PadNames);
