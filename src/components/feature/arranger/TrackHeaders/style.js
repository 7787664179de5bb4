import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';
import {LANE_HEIGHT, TRACK_HEIGHT} from '../../../../utils/arranger/rows';

export default StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: spacing.xs,
    height: TRACK_HEIGHT - 5,
    marginTop: 2,
    paddingLeft: 9,
    paddingRight: 5,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
    justifyContent: 'center',
  },
  current: {backgroundColor: colors.selectedFill},
  lifted: {boxShadow: `inset 0 0 0 1.5px ${colors.heading}`},
  lane: {height: LANE_HEIGHT - 5, backgroundColor: colors.panel},
  line: {flexDirection: 'row', alignItems: 'center', gap: 5},
  name: {flex: 1},
  level: {marginTop: spacing.xs, marginRight: 3},
});
