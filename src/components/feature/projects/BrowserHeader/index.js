import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {Route} from '../../../../navigator/config/routeName';
import IconButton from '../../../common/IconButton';
import Label from '../../../common/Label';
import Mark from '../../../common/Mark';
import styles from './style';

const BrowserHeader = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Mark />
      <Label variant="title" style={styles.name}>
        Kilnbeat
      </Label>
      <IconButton
        icon={Settings}
        size={24}
        label="Settings"
        onPress={() => navigation.navigate(Route.settings)}
      />
    </View>
  );
};

export default BrowserHeader;
