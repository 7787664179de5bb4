import {partition} from 'lodash-es';
import Svg, {Path} from 'react-native-svg';
import {ticksPerBar} from '../../../../music/time';
import {colors} from '../../../../theme';
import {MIN_GRID_PX} from '../../../../utils/arranger/snaps';
import {rectPath} from '../../../../utils/svgPath';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import {gridStepTicks, stepsInSpan} from '../../../../utils/viewport/gridSteps';
import styles from './style';

/** The grid behind some rows: a line under each, bar lines, and beats once there is room. */
const BarLines = ({rows, span, meter}) => {
  const {top} = rows[0];
  const height = rows[rows.length - 1].bottom - top;
  const [bars, beats] = partition(
    stepsInSpan(span, gridStepTicks(meter, span.pxPerTick, MIN_GRID_PX)),
    tick => tick % ticksPerBar(meter) === 0,
  ).map(ticks =>
    ticks
      .map(tick => rectPath(Math.round(xInSpan(span, tick)), 0, 1, height))
      .join(''),
  );
  const floors = rows
    .map(({bottom}) => rectPath(0, bottom - top - 1, span.widthPx, 1))
    .join('');

  return (
    <Svg width={span.widthPx} height={height} style={[styles.barLines, {top}]}>
      <Path d={beats} fill={colors.panel} />
      <Path d={bars + floors} fill={colors.card} />
    </Svg>
  );
};

export default BarLines;
