import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useLitPitches from '../../../../hooks/play/useLitPitches';
import useTypedKeys from '../../../../hooks/play/useTypedKeys';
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
  typingCodes,
  velocityOf,
  expressive,
  glides = true,
  onPress,
  ...cellProps
}) => {
  const [size, onLayout] = useSize();
  const surface = useMemo(() => layOut(size), [layOut, size]);
  const {gesture, heldPitches, land, lift} = useHeldKeys(
    trackId,
    finger =>
      finger.typed
        ? surface.typedPitches[finger.place]
        : surface.cellAt(finger)?.pitch,
    onPress,
    {
      glides,
      velocityAt: finger =>
        finger.typed ? undefined : velocityOf?.(finger, surface.cellAt(finger)),
      expressionOf:
        expressive && ((pitch, way) => expressionOf(pitch, way, surface)),
    },
  );
  useTypedKeys(
    typingCodes,
    (id, place) => land({changedTouches: [{id, place, typed: true}]}),
    id => lift({changedTouches: [{id}]}),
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
