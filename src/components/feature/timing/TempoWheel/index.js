import {range, round} from 'lodash-es';
import {useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import useSize from '../../../../hooks/useSize';
import {MAX_TEMPO, MIN_TEMPO} from '../../../../music/limits';
import {limitTempo} from '../../../../music/timing/tempoEdits';
import {colors} from '../../../../theme';
import styles, {WHEEL_HEIGHT} from './style';

const PX_PER_BPM = 7;
const TEMPOS = range(MIN_TEMPO, MAX_TEMPO + 1);

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const STEPS = {increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1};

/** A scale that slides under a needle: one mark for each BPM. */
const TempoWheel = ({tempo, begin, onStep}) => {
  const [{width}, onLayout] = useSize();
  const drag = useRef(null);
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-3, 3],
    onActivate: () => (drag.current = {from: tempo, set: begin()}),
    onUpdate: ({translationX}) => {
      const {from, set} = drag.current;
      set(limitTempo(Math.round(from - translationX / PX_PER_BPM)));
    },
  });

  const step = name => name in STEPS && onStep(STEPS[name]);

  const marks = (every, length) =>
    TEMPOS.filter(
      mark => mark % every === 0 && Math.abs(mark - tempo) * PX_PER_BPM < width,
    )
      .map(mark => {
        const x = width / 2 + (mark - tempo) * PX_PER_BPM;
        return `M${x} ${(WHEEL_HEIGHT - length) / 2}v${length}`;
      })
      .join('');

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Tempo wheel"
        aria-valuemin={MIN_TEMPO}
        aria-valuemax={MAX_TEMPO}
        aria-valuenow={Math.round(tempo)}
        aria-valuetext={`${round(tempo, 2)} BPM`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({nativeEvent}) => step(nativeEvent.actionName)}
        onKeyDown={({key}) => step(key)}
        onLayout={onLayout}
        style={styles.wheel}>
        <Svg width={width} height={WHEEL_HEIGHT}>
          <Path d={marks(1, 12)} stroke={colors.outline} strokeWidth={1.5} />
          <Path d={marks(10, 24)} stroke={colors.secondary} strokeWidth={1.5} />
        </Svg>
        <View style={styles.needle} />
      </View>
    </GestureDetector>
  );
};

export default TempoWheel;
