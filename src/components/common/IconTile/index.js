import {View} from 'react-native';
import {colors, radii, shade} from '../../../theme';
import styles from './style';

const IconTile = ({icon: Icon, color = colors.amber, size = 44}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: Math.max(radii.control, size / 4),
        backgroundColor: shade(color),
      },
    ]}>
    <Icon size={Math.max(18, size * 0.45)} color={color} />
  </View>
);

export default IconTile;
