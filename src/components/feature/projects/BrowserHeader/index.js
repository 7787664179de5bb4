import {useNavigation} from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Route} from '../../../../navigator/config/routeName';
import {pickAndImport} from '../../../../services/importing';
import IconButton from '../../../common/IconButton';
import Label from '../../../common/Label';
import Mark from '../../../common/Mark';
import styles from './style';

const BrowserHeader = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (
    <View style={styles.header}>
      <Mark />
      <Label variant="title" style={styles.name}>
        Kilnbeat
      </Label>
      <IconButton
        icon={Import}
        size={24}
        label="Import audio or MIDI"
        onPress={() => dispatch(pickAndImport())}
      />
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
