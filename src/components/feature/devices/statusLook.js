import Hourglass from 'lucide-react-native/icons/hourglass';
import Power from 'lucide-react-native/icons/power';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {colors} from '../../../theme';

/** The mark of a slot that is not ready, by its status. */
export const STATUS_LOOKS = {
  loading: {icon: Hourglass, color: colors.secondary},
  missing: {icon: TriangleAlert, color: colors.hot},
  stopped: {icon: Power, color: colors.danger},
  frozen: {icon: Snowflake, color: colors.sky},
};
