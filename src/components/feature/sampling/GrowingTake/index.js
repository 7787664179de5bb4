import {sortedIndexBy} from 'lodash-es';
import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {
  growingTake,
  onTakeGrowth,
} from '../../../../services/takes/growingTake';
import {colors} from '../../../../theme';
import {boxInSpan, xInSpan} from '../../../../utils/viewport/drawnArea';
import {BAR_STROKE, barCount, barsPath} from '../Waveform/barsPath';
import styles from './style';

const columnsOf = (points, span, {left, width}) => {
  const count = barCount(width);
  const columnAt = ({tick}) =>
    Math.max(Math.floor(((xInSpan(span, tick) - left) * count) / width), 0);
  const [first, last] = [span.fromTick, span.toTick].map(tick =>
    sortedIndexBy(points, {tick}, 'tick'),
  );
  const columns = Array(count).fill(0);
  points.slice(first, last).reduce((from, point) => {
    const to = Math.min(columnAt(point), count - 1);
    columns.fill(point.peak, from + 1, to);
    columns[to] = Math.max(columns[to], point.peak);
    return to;
  }, -1);
  return columns;
};

/** The pass that is being recorded onto a track, as far as it lies in a timeline's `span`. */
const GrowingTake = ({trackId, span, top, height}) => {
  const take = useSyncExternalStore(onTakeGrowth, () =>
    growingTake()?.trackId === trackId ? growingTake() : null,
  );
  const box = take && boxInSpan(span, take);
  return (
    box?.width > 2 && (
      <View
        role="img"
        aria-label="Recording"
        style={[styles.take, box, {top, height}]}>
        <Svg width={box.width} height={height}>
          <Path
            d={barsPath(columnsOf(take.points, span, box), {
              width: box.width,
              height,
            })}
            stroke={colors.danger}
            {...BAR_STROKE}
          />
        </Svg>
      </View>
    )
  );
};

export default GrowingTake;
