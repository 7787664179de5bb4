import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Blend from 'lucide-react-native/icons/blend';
import Flame from 'lucide-react-native/icons/flame';
import Funnel from 'lucide-react-native/icons/funnel';
import Radio from 'lucide-react-native/icons/radio';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import {sumBy} from 'lodash-es';
import {Component, isBuiltIn} from '../../../music/song/components';
import {colors} from '../../../theme';
import {trackIcon} from '../tracks/trackIcon';

const EFFECT_ICONS = new Map([
  [Component.eq, Spline],
  [Component.compressor, AudioWaveform],
  [Component.limiter, ArrowUpToLine],
  [Component.filter, Funnel],
  [Component.drive, Flame],
  [Component.chorus, Blend],
  [Component.delay, Timer],
  [Component.reverb, Radio],
]);

const PLUGIN_COLORS = [
  colors.violet,
  colors.sky,
  colors.pink,
  colors.teal,
  colors.lime,
];

/** A device's `{icon, color}`. A plug-in's colour comes from its id, so it is the same everywhere. */
export const deviceLook = componentId => ({
  icon:
    EFFECT_ICONS.get(componentId) ?? trackIcon({instrumentRef: componentId}),
  color: isBuiltIn(componentId)
    ? colors.amber
    : PLUGIN_COLORS[
        sumBy(componentId, letter => letter.charCodeAt(0)) %
          PLUGIN_COLORS.length
      ],
});
