import {memo, useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import usePlayableRows from '../../../../hooks/editor/usePlayableRows';
import useDrawnBand from '../../../../hooks/useDrawnBand';
import useWheel from '../../../../hooks/useWheel';
import {OCTAVE_SEMIS, isBlackKey} from '../../../../music/scales';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import ViewportLayer from '../../timeline/ViewportLayer';
import styles from './style';

const Key = memo(({row, top, height, isPad, heldColor}) => {
  const isWhite = !isPad && !isBlackKey(row.pitch);
  const isLit = Boolean(heldColor);
  const isMarked =
    !isPad && (isLit || row.isRoot || row.pitch % OCTAVE_SEMIS === 0);
  const [strongInk, softInk] =
    isWhite || isLit
      ? [colors.onAccent, colors.faint]
      : [colors.text, colors.secondary];
  return (
    <View
      style={[
        styles.key,
        isPad && styles.pad,
        isWhite && styles.whiteKey,
        heldColor && {backgroundColor: heldColor},
        {top: top + 1, height: height - 2},
      ]}>
      {(isPad || isLit || !row.isDark) && (
        <Label
          lines={1}
          color={isPad || isMarked ? strongInk : softInk}
          style={[
            isPad ? styles.padName : styles.keyName,
            isMarked && styles.marked,
          ]}>
          {row.name}
        </Label>
      )}
    </View>
  );
});

/** The keys or pads beside the roll. They play, and can be recorded. */
const KeyColumn = ({viewport, layout, track, width, playsKit}) => {
  const band = useDrawnBand(viewport);
  const column = useRef(null);
  useWheel(column, ({deltaY}) => viewport.scrollBy(0, deltaY));
  const {gesture, heldPitches} = usePlayableRows(track.id, ({y}) =>
    layout.pitchAt(viewport.getView().y + y),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={column}
        role="group"
        aria-label={playsKit ? 'Pads' : 'Keys'}
        collapsable={false}
        style={[styles.keys, {width}]}>
        <ViewportLayer viewport={viewport}>
          {layout.rowsIn(band).map(row => (
            <Key
              key={row.pitch}
              row={row}
              top={layout.topOf(row.pitch)}
              height={layout.rowPx}
              isPad={playsKit}

              heldColor={heldPitches.includes(row.pitch) && track.color}
            />
          ))}
        </ViewportLayer>
      </View>
    </GestureDetector>
  );
};

export default memo(KeyColumn);
