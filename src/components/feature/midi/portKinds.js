import AppWindow from 'lucide-react-native/icons/app-window';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Usb from 'lucide-react-native/icons/usb';
import Wifi from 'lucide-react-native/icons/wifi';
import {colors} from '../../../theme';

export const PORT_KINDS = {
  usb: {label: 'USB', icon: Usb, color: colors.amber},
  bluetooth: {label: 'Bluetooth', icon: Bluetooth, color: colors.sky},
  network: {label: 'Network', icon: Wifi, color: colors.teal},
  virtual: {label: 'Virtual', icon: AppWindow, color: colors.pink},
};

export const kindOf = port =>
  PORT_KINDS[port.kind] ?? {icon: Cable, color: colors.amber};

/** The port's kind, and what it does while it is on. */
export const portSubtitle = (port, duty) =>
  [kindOf(port).label, port.enabled ? duty : 'Off'].filter(Boolean).join(' · ');
