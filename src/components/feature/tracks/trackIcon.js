import AudioLines from 'lucide-react-native/icons/audio-lines';
import Cable from 'lucide-react-native/icons/cable';
import Drum from 'lucide-react-native/icons/drum';
import Piano from 'lucide-react-native/icons/piano';
import Plug from 'lucide-react-native/icons/plug';
import {Component} from '../../../music/song/components';

const BUILT_IN_ICONS = new Map([
  [Component.drum, Drum],
  [Component.keys, Piano],
  [Component.glaze, Piano],
  [Component.midiOut, Cable],
]);

/** The icon of whatever makes a track's sound. */
export const trackIcon = ({type, instrumentRef}) =>
  type === 'audio' ? AudioLines : (BUILT_IN_ICONS.get(instrumentRef) ?? Plug);
