import Svg, {Path} from 'react-native-svg';
import {shallowEqual, useSelector} from 'react-redux';
import {selectSong} from '../../../../stores/selector';
import {
  SKETCH_STROKE,
  musicOf,
  noteSketch,
} from '../../../../utils/arranger/noteSketch';
import {PADDING} from './style';

const HEIGHT_SHARE = 0.3;
const MARGIN = 2;
/** A busy pattern shows only its opening, which can still be read. */
const PX_PER_NOTE = 3;

const PatternSketch = ({pattern, color, slotSize}) => {
  const music = useSelector(
    state => musicOf(selectSong(state), pattern),
    shallowEqual,
  );
  const width = slotSize.width - 2 * PADDING;
  const height = Math.round(slotSize.height * HEIGHT_SHARE);
  const firstLeftOut = music.notes[Math.ceil(width / PX_PER_NOTE)];
  const toTick = Math.min(firstLeftOut?.startTick || Infinity, music.loopTicks);
  const path = noteSketch(music, {
    fromTick: 0,
    toTick,
    pxPerTick: width / toTick,
    left: 0,
    top: MARGIN,
    height: height - 2 * MARGIN,
  });
  return (
    <Svg width={width} height={height}>
      <Path d={path} stroke={color} {...SKETCH_STROKE} />
    </Svg>
  );
};

export default PatternSketch;
