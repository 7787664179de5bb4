import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import usePeaks from '../../../../hooks/usePeaks';
import useSize from '../../../../hooks/useSize';
import {peakColumns} from '../../../../music/audio/peaks';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import {BAR_STROKE, barCount, barsPath} from './barsPath';
import styles from './style';

/** Filling the height never makes more of a sound than this, so that noise still looks quiet. */
const MOST_FILL_GAIN = 16;

/**
 * An audio file drawn as bars, or a mark if it cannot be read. With no `width` and `height` it
 * fills its parent. `endFrac` may pass 1. `fills` scales the loudest bar to the whole height.
 */
const Waveform = ({
  path,
  color = colors.amber,
  startFrac = 0,
  endFrac = 1,
  loop = false,
  reverse = false,
  gain = 1,
  fills = false,
  width: givenWidth,
  height: givenHeight,
}) => {
  const waveform = usePeaks(path);
  const [measured, onLayout] = useSize();
  const width = givenWidth ?? measured.width;
  const height = givenHeight ?? measured.height;

  const bars = useMemo(() => {
    const count = barCount(width);
    if (waveform.status !== 'ready' || count < 1) {
      return null;
    }
    const columns = peakColumns(waveform, {startFrac, endFrac, count, loop});
    return barsPath(reverse ? columns.reverse() : columns, {
      width,
      height,
      gain: fills ? Math.min(1 / Math.max(...columns), MOST_FILL_GAIN) : gain,
    });
  }, [waveform, startFrac, endFrac, loop, reverse, gain, fills, width, height]);

  return (
    <View
      onLayout={givenWidth && givenHeight ? undefined : onLayout}
      style={[
        styles.box,
        givenHeight === undefined && styles.filling,
        {width: givenWidth, height: givenHeight},
      ]}>
      {bars !== null && (
        <Svg width={width} height={height} style={styles.drawing}>
          <Path d={bars} stroke={color} {...BAR_STROKE} />
        </Svg>
      )}
      {waveform.status === 'failed' && (
        <View style={styles.mark}>
          <TriangleAlert size={12} color={colors.hot} />
          <Label variant="micro" color={colors.hot} lines={1}>
            {waveform.fault === 'missing' ? 'Missing' : 'Damaged'}
          </Label>
        </View>
      )}
    </View>
  );
};

export default memo(Waveform);
