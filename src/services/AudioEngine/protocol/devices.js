import {camelCase, mapValues} from 'lodash-es';
import {CHORUS_SWING} from '../../../music/devices/chorus';
import {DELAY_TIMES} from '../../../music/devices/delay';
import {
  DRIVE_SHAPES,
  DRIVE_STEADY_LEVEL,
  TUBE_BIAS,
} from '../../../music/devices/drive';
import {BAND_SHAPES} from '../../../music/devices/eq';
import {
  FILTER_TYPES,
  HIGHEST_CUTOFF_SHARE,
  RESONANCE_OCTAVES,
} from '../../../music/devices/filter';
import {LFO_SHAPES, VOICE_MODES, WAVES} from '../../../music/devices/glaze';

const CHOICES = {
  Wave: WAVES,
  LfoShape: LFO_SHAPES,
  VoiceMode: VOICE_MODES,
  FilterType: FILTER_TYPES,
  BandShape: BAND_SHAPES,
  DriveShape: DRIVE_SHAPES,
};

export default {
  constants: {
    chorusSwingShare: CHORUS_SWING.share,
    chorusSwingMs: CHORUS_SWING.ms,
    delayQuarters: DELAY_TIMES.map(({quarters}) => quarters),
    driveSteadyLevel: DRIVE_STEADY_LEVEL,
    highestCutoffShare: HIGHEST_CUTOFF_SHARE,
    resonanceOctaves: RESONANCE_OCTAVES,
    tubeBias: TUBE_BIAS,
  },
  enums: mapValues(CHOICES, names => names.map(camelCase)),
  messages: {
    /**
     * Report, 30 a second from each compressor and limiter that is running: the highest level that
     * it heard since its last report, and the most that it took off, which is never negative.
     */
    gainReduction: {node: 'u32', inputDb: 'f32', reductionDb: 'f32'},
  },
};
