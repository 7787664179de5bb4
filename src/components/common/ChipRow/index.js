import {ScrollView, View} from 'react-native';
import styles from './style';

/** One line of chips that scrolls sideways, or with `wrap` as many lines as they need. */
const ChipRow = ({wrap, style, children}) =>
  wrap ? (
    <View style={[styles.chips, styles.wrapped, style]}>{children}</View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, styles.line, style]}>
      {children}
    </ScrollView>
  );

export default ChipRow;
