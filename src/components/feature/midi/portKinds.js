import AppWindow from 'lucide-react-native/icons/app-window';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Usb from 'lucide-react-native/icons/usb';
import Wifi from 'lucide-react-native/icons/wifi';
import {colors} from '../../../theme';

export const PORT_KINDS = {
  usb: {label: 'USB', icon: Usb, color: colors.amber},
  bluetooth: {label: 'Bluetooth', icon: Bluetooth, color: colors.sky},
  network: {label: 'Network', icon: Wifi, color: colors.teal},
  virtual: {label: 'Virtual', icon: AppWindow, color: colors.pink},
};

const UNKNOWN_KINDS = {
  input: {icon: KeyboardMusic, color: colors.amber},
  output: {icon: Cable, color: colors.coral},
};

export const kindOf = port =>
  PORT_KINDS[port.kind] ?? UNKNOWN_KINDS[port.direction];

/** The port's kind, and what it does while it is on. */
export const portSubtitle = (port, duty) =>
  [kindOf(port).label, port.enabled ? duty : 'Off'].filter(Boolean).join(' · ');
