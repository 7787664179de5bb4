import {StyleSheet} from 'react-native';
import {colors, withAlpha} from '../../../../theme';
import {LANE_HEIGHT} from '../../../../utils/arranger/rows';

const wash = {
  position: 'absolute',
  borderColor: colors.heading,
  backgroundColor: withAlpha(colors.heading, 0.12),
  pointerEvents: 'none',
};

export default StyleSheet.create({
  area: {flex: 1},
  barLines: {position: 'absolute'},
  lane: {position: 'absolute', width: '100%', height: LANE_HEIGHT},
  labels: {position: 'absolute', width: '100%'},
  selectedBars: {...wash, borderLeftWidth: 1, borderRightWidth: 1},
  box: {...wash, borderWidth: 1, borderRadius: 4},
});
