import {FlatList, ScrollView, View} from 'react-native';
import styles from './style';

const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
  contentContainerStyle: styles.content,
};

/** Its children scroll, unless `fixed`. `list` takes FlatList props in their place. */
const SheetBody = ({list, fixed, children}) => {
  if (list) {
    return (
      <FlatList automaticallyAdjustKeyboardInsets {...SCROLLING} {...list} />
    );
  }
  return fixed ? (
    <View style={[styles.content, styles.fixed]}>{children}</View>
  ) : (
    <ScrollView {...SCROLLING}>{children}</ScrollView>
  );
};

export default SheetBody;
