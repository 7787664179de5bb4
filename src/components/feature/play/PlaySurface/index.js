import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useLitPitches from '../../../../hooks/play/useLitPitches';
import useHeldKeys from '../../../../hooks/useHeldKeys';
import useSize from '../../../../hooks/useSize';
import {expressionOf} from '../../../../music/surfaces/touchValues';
import styles from './style';

/**
 * Pads or keys for ten fingers. `layOut(size)` gives the surface, and each of its cells is drawn by
 * a `Cell`. Without `velocityOf(finger, cell)` every note is equally hard.
 */
const PlaySurface = ({
  label,
  trackId,
  layOut,
  Cell,
  velocityOf,
  expressive,
  glides = true,
  onPress,
  ...cellProps
}) => {
  const [size, onLayout] = useSize();
  const surface = useMemo(() => layOut(size), [layOut, size]);
  const {gesture, heldPitches} = useHeldKeys(
    trackId,
    finger => surface.cellAt(finger)?.pitch,
    onPress,
    {
      glides,
      velocityAt: finger => velocityOf?.(finger, surface.cellAt(finger)),
      expressionOf:
        expressive && ((pitch, way) => expressionOf(pitch, way, surface)),
    },
  );
  const litPitches = useLitPitches(heldPitches);
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={label}
        collapsable={false}
        style={styles.surface}
        onLayout={onLayout}>
        {size.width > 0 &&
          surface.cells.map((cell, place) => (
            <Cell
              key={place}
              cell={cell}
              trackId={trackId}
              litPitches={litPitches}
              {...cellProps}
            />
          ))}
      </View>
    </GestureDetector>
  );
};

export default PlaySurface;
