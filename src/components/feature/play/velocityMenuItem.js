import Gauge from 'lucide-react-native/icons/gauge';

/** The switch between fixed velocity and velocity by touch. `byTouch` says how touch sets it. */
export const velocityMenuItem = ({fixedVelocity, change}, byTouch) => ({
  label: 'Fixed velocity',
  detail: fixedVelocity ? 'On: every note is equally hard' : `Off: ${byTouch}`,
  icon: Gauge,
  role: 'switch',
  checked: fixedVelocity,
  onPress: () => change({fixedVelocity: !fixedVelocity}),
});
