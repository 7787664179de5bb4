import {clamp} from 'lodash-es';
import {View} from 'react-native';
import {colors} from '../../../../theme';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import Label from '../../../common/Label';
import Waveform from '../Waveform';
import styles, {FLAG_SIZE, GRIP_WIDTH} from './style';
import {FILE_TICKS} from './useWaveformViewport';

/** The stretch of a marked waveform that lies in a viewport's drawn span. */
const Drawing = ({span, height, edges, litSlice, isNumbered, ...sound}) => {
  const xs = edges.map(frac => xInSpan(span, frac * FILE_TICKS));
  const endX = xs[xs.length - 1];
  const between = (fromX, toX) => {
    const [left, right] = [fromX, toX].map(x => clamp(x, 0, span.widthPx));
    return {left, width: right - left};
  };
  const bars = {
    ...sound,
    startFrac: span.fromTick / FILE_TICKS,
    endFrac: span.toTick / FILE_TICKS,
    width: span.widthPx,
    height: height - 2 * styles.bars.top,
  };
  const lit = litSlice !== undefined && between(xs[litSlice], xs[litSlice + 1]);
  const isDrawn = x => x > -FLAG_SIZE && x < span.widthPx + FLAG_SIZE;

  return (
    <View style={[styles.drawing, {width: span.widthPx, height}]}>
      <View style={styles.bars}>
        <Waveform {...bars} />
      </View>
      {lit && (
        <View style={[styles.band, styles.lit, lit]}>
          <View style={[styles.bars, {left: -lit.left}]}>
            <Waveform {...bars} color={colors.selectedText} />
          </View>
        </View>
      )}
      <View style={[styles.band, styles.trimmed, between(0, xs[0])]} />
      <View
        style={[styles.band, styles.trimmed, between(endX, span.widthPx)]}
      />
      {xs.map(
        (x, index) =>
          isDrawn(x) && (
            <View
              key={index}
              style={[styles.band, styles.line, {left: x - 0.5}]}>
              {isNumbered && xs[index + 1] - x > FLAG_SIZE && (
                <View style={styles.flag}>
                  <Label variant="micro" style={styles.number}>
                    {index + 1}
                  </Label>
                </View>
              )}
            </View>
          ),
      )}
      <View style={[styles.grip, styles.startGrip, {left: xs[0]}]} />
      <View style={[styles.grip, styles.endGrip, {left: endX - GRIP_WIDTH}]} />
    </View>
  );
};

export default Drawing;
