import Layers from 'lucide-react-native/icons/layers';
import Reply from 'lucide-react-native/icons/reply';
import Speaker from 'lucide-react-native/icons/speaker';
import {trackIcon} from '../tracks/trackIcon';

const BUS_ICONS = {group: Layers, return: Reply, master: Speaker};

export const stripIcon = strip => BUS_ICONS[strip.type] ?? trackIcon(strip);
