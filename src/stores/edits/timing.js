import {withMeter} from '../../music/timing/meterEdits';
import {withTempo, withoutTempoChange} from '../../music/timing/tempoEdits';
import {defineEdit} from '../slices/song';

export const tempoSet = defineEdit('tempoSet', withTempo);
export const tempoChangeRemoved = defineEdit(
  'tempoChangeRemoved',
  withoutTempoChange,
);
export const meterSet = defineEdit('meterSet', withMeter);
