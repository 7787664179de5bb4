import {StyleSheet} from 'react-native';
import {colors} from './colors';

/** PostScript names, which is how iOS finds a bundled font. Each weight is a family of its own. */
export const fonts = {
  heading: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

const headingFace = (fontSize, lineHeight) => ({
  ...face(fonts.heading, fontSize, lineHeight, colors.heading),
  letterSpacing: -0.8,
});

export const textStyles = StyleSheet.create({
  display: headingFace(32, 40),
  title: headingFace(24, 30),
  heading: headingFace(20, 24),
  section: face(fonts.bold, 16, 22),
  strong: face(fonts.semiBold, 15, 20),
  body: face(fonts.regular, 14, 20),
  control: face(fonts.semiBold, 13, 18),
  caption: face(fonts.regular, 12, 16, colors.secondary),
  micro: face(fonts.regular, 11, 14, colors.secondary),
  value: {...face(fonts.semiBold, 13, 18), fontVariant: ['tabular-nums']},
});

/** Text follows the system's size this far; grids and strips have no room for more. */
export const MAX_FONT_SCALE = 1.3;
