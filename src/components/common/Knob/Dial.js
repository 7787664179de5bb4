import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../../../theme';

const SWEEP_RADIANS = 1.5 * Math.PI;
const RING_WIDTH = 3;

/** A knob's face. The ring is lit from `originTravel` to `travel`. */
const Dial = ({size, travel, originTravel, color, isHeld}) => {
  const centre = size / 2;
  const ringRadius = centre - RING_WIDTH / 2;
  const capRadius = ringRadius - 5;

  const pointAt = (share, radius) => {
    const angle = (share - 0.5) * SWEEP_RADIANS;
    return `${centre + radius * Math.sin(angle)} ${centre - radius * Math.cos(angle)}`;
  };
  const arc = (from, to) => {
    const isLong = (to - from) * SWEEP_RADIANS > Math.PI;
    return `M${pointAt(from, ringRadius)}A${ringRadius} ${ringRadius} 0 ${Number(isLong)} 1 ${pointAt(to, ringRadius)}`;
  };

  return (
    <Svg
      width={size}
      height={size}
      fill="none"
      strokeWidth={RING_WIDTH}
      strokeLinecap="round">
      <Path d={arc(0, 1)} stroke={colors.outline} />
      <Path
        d={arc(
          Math.min(travel, originTravel),
          Math.max(travel, originTravel) + 0.001,
        )}
        stroke={color}
      />
      <Circle
        cx={centre}
        cy={centre}
        r={capRadius}
        fill={isHeld ? colors.selectedBorder : colors.raised}
      />
      <Path
        d={`M${pointAt(travel, capRadius * 0.25)}L${pointAt(travel, capRadius - 2.5)}`}
        stroke={colors.heading}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default Dial;
