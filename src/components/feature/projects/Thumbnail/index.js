import Svg, {Path, Rect} from 'react-native-svg';
import {colors, radii} from '../../../../theme';
import {roundedRectPath} from '../../../../utils/svgPath';

export const THUMBNAIL_SIZE = 50;

const MARGIN = 5;
const BAR_HEIGHT = 6;
const ROW_STEP = 10;
const SONG_WIDTH = THUMBNAIL_SIZE - MARGIN * 2;

const NO_CLIPS = [1, 0.6, 0.8].map(end => ({
  color: colors.raised,
  spans: [[0, end]],
}));

const rowPath = (spans, y) =>
  spans
    .map(([from, to]) =>
      roundedRectPath(
        MARGIN + from * SONG_WIDTH,
        y,
        Math.max(1, (to - from) * SONG_WIDTH),
        BAR_HEIGHT,
        2,
      ),
    )
    .join('');

/** A song's arrangement in small. Rows are `{color, spans}`, with each span's ends from 0 to 1. */
const Thumbnail = ({rows}) => {
  const shown = rows.length > 0 ? rows : NO_CLIPS;
  const top = (THUMBNAIL_SIZE - (shown.length - 1) * ROW_STEP - BAR_HEIGHT) / 2;
  return (
    <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
      <Rect
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        rx={radii.control}
        fill={colors.well}
      />
      {shown.map(({color, spans}, row) => (
        <Path key={row} fill={color} d={rowPath(spans, top + row * ROW_STEP)} />
      ))}
    </Svg>
  );
};

export default Thumbnail;
