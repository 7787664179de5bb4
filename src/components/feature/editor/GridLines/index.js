import {Path} from 'react-native-svg';
import {ticksPerBar, ticksPerBeat} from '../../../../music/time';
import {colors, shade, withAlpha} from '../../../../theme';
import {rectPath, uprightPath} from '../../../../utils/svgPath';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import {stepsInSpan} from '../../../../utils/viewport/gridSteps';

const MIN_GAP_PX = 9;
const STEP_LINE = shade(colors.heading, 0.07);
const BEAT_LINE = shade(colors.heading, 0.15);
const BAR_LINE = shade(colors.heading, 0.25);
const PAST_THE_END = withAlpha(colors.black, 0.55);

/** Lines where the grid snaps, stronger on beats and bars, and a veil past the pattern's end. */
const GridLines = ({span, height, meter, gridTicks, endTick}) => {
  const ticksEvery = stepTicks => {
    const crowding = MIN_GAP_PX / (stepTicks * span.pxPerTick);
    const doublings = Math.max(Math.ceil(Math.log2(crowding)), 0);
    return stepsInSpan(span, stepTicks * 2 ** doublings);
  };
  const lines = ticks =>
    ticks
      .map(tick =>
        uprightPath(Math.round(xInSpan(span, tick)) + 0.5, 0, height),
      )
      .join('');
  const steps = ticksEvery(gridTicks);
  const beats = steps.filter(tick => tick % ticksPerBeat(meter) === 0);
  const endX = Math.max(xInSpan(span, endTick), 0);
  return (
    <>
      <Path d={lines(steps)} stroke={STEP_LINE} />
      <Path d={lines(beats)} stroke={BEAT_LINE} />
      <Path d={lines(ticksEvery(ticksPerBar(meter)))} stroke={BAR_LINE} />
      {endX < span.widthPx && (
        <Path
          d={rectPath(endX + 1, 0, span.widthPx - endX, height)}
          fill={PAST_THE_END}
        />
      )}
    </>
  );
};

export default GridLines;
