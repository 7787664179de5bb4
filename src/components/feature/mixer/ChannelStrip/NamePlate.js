import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import useStrip from '../../../../hooks/useStrip';
import {isBus, kindName} from '../../../../music/mixing/stripKinds';
import {Route} from '../../../../navigator/config/routeName';
import {trackChosen} from '../../../../stores/slices/workspace';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** A strip's name, which opens its settings. A second line tells a bus's kind or a track's group. */
const NamePlate = ({strip}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const group = useStrip(strip.groupId);
  const note = isBus(strip)
    ? strip.type !== 'master' && kindName(strip)
    : group && `to ${group.name}`;

  const openSettings = () => {
    if (!isBus(strip)) {
      dispatch(trackChosen(strip.id));
    }
    navigation.navigate(Route.trackSettings, {trackId: strip.id});
  };

  return (
    <Touchable
      label={`${strip.name} settings`}
      onPress={openSettings}
      style={styles.head}>
      <View style={[styles.plate, {backgroundColor: strip.color}]}>
        <Label
          variant="control"
          color={colors.onAccent}
          lines={1}
          style={styles.name}>
          {strip.name}
        </Label>
        {Boolean(note) && (
          <Label
            variant="micro"
            color={colors.onAccent}
            lines={1}
            style={styles.note}>
            {note}
          </Label>
        )}
      </View>
    </Touchable>
  );
};

export default NamePlate;
