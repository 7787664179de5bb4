import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {colors, shade} from '../../../../theme';
import SpanCanvas from '../../timeline/SpanCanvas';
import {LOUDNESS_LEVELS, notePaths} from './notePaths';

const SOFTEST_SHARE = 0.45;
const LOUDEST_SHARE = 0.85;

const fillOf = (color, level) =>
  shade(
    color,
    SOFTEST_SHARE +
      ((LOUDEST_SHARE - SOFTEST_SHARE) * level) / (LOUDNESS_LEVELS - 1),
  );

const RollNotes = ({notes, color, ...area}) => {
  const {areSelected} = area;
  const {levels, chancy, silent, slim, marks, bends} = notePaths(notes, area);
  const outline = areSelected ? colors.heading : undefined;
  return (
    <SpanCanvas span={area.span} {...area.band}>
      <G stroke={outline} strokeWidth={2}>
        <Path d={silent} fill={shade(color, 0.25)} />
        {levels.map((path, level) => (
          <Path
            key={level}
            d={path}
            fill={areSelected ? color : fillOf(color, level)}
          />
        ))}
      </G>
      <Path
        d={chancy}
        fill={shade(color, 0.45)}
        stroke={outline ?? color}
        strokeWidth={1.5}
        strokeDasharray="4 3"
      />
      <Path d={slim} fill={colors.heading} />
      <Path d={marks} fill="none" stroke={colors.well} strokeWidth={1.5} />
      <Path
        d={bends}
        fill="none"
        stroke={colors.heading}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </SpanCanvas>
  );
};

export default memo(RollNotes);
