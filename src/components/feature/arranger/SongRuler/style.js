import {StyleSheet} from 'react-native';
import {colors, fonts, radii, shade} from '../../../../theme';
import {FLAG_HEIGHT} from '../../../../utils/arranger/flags';
import {RULER_HEIGHT} from '../../timeline/Ruler/style';

export default StyleSheet.create({
  withFlags: {height: RULER_HEIGHT + FLAG_HEIGHT},
  range: {
    position: 'absolute',
    bottom: 3,
    height: RULER_HEIGHT - 6,
    borderRadius: radii.control - 1,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderColor: colors.outline,
  },
  loopOn: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  selectedBars: {borderColor: colors.heading, backgroundColor: colors.raised},
  flag: {
    position: 'absolute',
    top: 2,
    height: FLAG_HEIGHT - 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    borderLeftWidth: 2,
    borderColor: colors.heading,
    backgroundColor: colors.raised,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  tempoFlag: {borderColor: colors.sky, backgroundColor: shade(colors.sky)},
  flagText: {paddingLeft: 5, color: colors.text, fontFamily: fonts.semiBold},
});
