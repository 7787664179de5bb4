import {useNavigation, useNavigationState} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  DOCK,
  dockRouteOf,
  goToDockRoute,
} from '../../../../navigator/config/dock';
import {colors, radii, spacing} from '../../../../theme';
import AccentFill from '../../../common/AccentFill';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import styles from './style';

const Tab = ({label, icon: Icon, isCurrent, onPress}) => (
  <Touchable
    role="tab"
    label={label}
    aria-selected={isCurrent}
    style={styles.tab}
    onPress={onPress}>
    <View style={styles.disc}>
      {isCurrent && <AccentFill vertical radius={radii.pill} />}
      <View>
        <Icon
          size={20}
          color={isCurrent ? colors.onAccent : colors.secondary}
        />
      </View>
    </View>
    <Label variant="micro" style={isCurrent && styles.currentLabel}>
      {label}
    </Label>
  </Touchable>
);

/** The five places of an open project: along the foot of the screen, or with `rail` down its side. */
const Dock = ({rail}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const currentRoute = useNavigationState(dockRouteOf);
  const safeRoom = rail
    ? {paddingLeft: insets.left, paddingBottom: insets.bottom}
    : {paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm)};
  return (
    <View role="tablist" style={[rail ? styles.rail : styles.dock, safeRoom]}>
      {DOCK.map(({route, ...tab}) => (
        <Tab
          key={route}
          isCurrent={route === currentRoute}
          onPress={() => navigation.dispatch(goToDockRoute(route))}
          {...tab}
        />
      ))}
    </View>
  );
};

export default memo(Dock);
