import {memo} from 'react';
import {Path} from 'react-native-svg';
import useLaneParam from '../../../../hooks/useLaneParam';
import {
  indexAfter,
  indexFrom,
  valueAtTick,
} from '../../../../music/automation/points';
import {withAlpha} from '../../../../theme';
import {dotPath, linePath} from '../../../../utils/svgPath';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import {yOfTravel} from '../laneScale';
import SpanCanvas from '../../timeline/SpanCanvas';

const DOT_PX = 4.5;

/** With no points, a dashed line shows `restingTravel`, where the control itself stands. */
const Curve = ({points, restingTravel, span, height, color}) => {
  const placeOf = ({tick, value}) => [
    xInSpan(span, tick),
    yOfTravel(value, height),
  ];
  const edge = tick =>
    placeOf({tick, value: valueAtTick(points, tick) ?? restingTravel});
  const places = points
    .slice(indexFrom(points, span.fromTick), indexAfter(points, span.toTick))
    .map(placeOf);
  const line = linePath([edge(span.fromTick), ...places, edge(span.toTick)]);
  if (points.length === 0) {
    return (
      <Path
        d={line}
        stroke={withAlpha(color, 0.6)}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    );
  }

  // Points too close to tell apart, as in a recorded sweep, are left to the line.
  const isApart = ([x], at) =>
    (places[at + 1]?.[0] ?? Infinity) - x > DOT_PX * 3 ||
    x - (places[at - 1]?.[0] ?? -Infinity) > DOT_PX * 3;
  const dots = places.filter(isApart).map(([x, y]) => dotPath(x, y, DOT_PX));
  return (
    <>
      <Path d={`${line}V${height}H0z`} fill={withAlpha(color, 0.16)} />
      <Path
        d={line}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={dots.join('')} fill={color} />
    </>
  );
};

/** A lane's drawing, for a `ViewportLayer`. Its children are SVG shapes to go under it. */
const LaneCurve = ({lane, children, ...look}) => (
  <SpanCanvas span={look.span} bottom={look.height}>
    {children}
    <Curve
      points={lane.points}
      restingTravel={useLaneParam(lane).restingTravel}
      {...look}
    />
  </SpanCanvas>
);

export default memo(LaneCurve);
