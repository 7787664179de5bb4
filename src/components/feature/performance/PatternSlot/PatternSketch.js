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

const PatternSketch = ({pattern, color, slotSize}) => {
  const music = useSelector(
    state => musicOf(selectSong(state), pattern),
    shallowEqual,
  );
  const width = slotSize.width - 2 * PADDING;
  const height = Math.round(slotSize.height * HEIGHT_SHARE);
  const path = noteSketch(music, {
    fromTick: 0,
    toTick: music.loopTicks,
    pxPerTick: width / music.loopTicks,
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
