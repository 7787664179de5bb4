import {ScrollView} from 'react-native';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** The sections of a panel. `index` is the chosen one of `names`. */
const PanelTabs = ({names, index, color, onChange}) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.tabs}
    contentContainerStyle={styles.line}>
    {names.map((name, at) => (
      <Touchable
        key={name}
        role="tab"
        label={name}
        aria-selected={at === index}
        onPress={() => onChange(at)}
        style={[styles.tab, at === index && {borderColor: color}]}>
        <Label
          variant="control"
          color={at === index ? colors.text : colors.secondary}>
          {name}
        </Label>
      </Touchable>
    ))}
  </ScrollView>
);

export default PanelTabs;
