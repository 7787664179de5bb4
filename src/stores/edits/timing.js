import {
  withBarsDeleted,
  withBarsDuplicated,
  withBarsInserted,
} from '../../music/timing/barRanges';
import {withMeter} from '../../music/timing/meterEdits';
import {
  withLoop,
  withLoopToggled,
  withMarker,
  withMarkerMoved,
  withSongLooped,
  withoutMarker,
} from '../../music/timing/rulerEdits';
import {withTempo, withoutTempoChange} from '../../music/timing/tempoEdits';
import {defineEdit} from '../slices/song';

export const tempoSet = defineEdit('tempoSet', withTempo);
export const tempoChangeRemoved = defineEdit(
  'tempoChangeRemoved',
  withoutTempoChange,
);

/** Given `before`, the metered parts ahead of the last change of meter, this one replaces it. */
export const meterSet = defineEdit('meterSet', (song, payload) =>
  withMeter({...song, ...payload.before}, payload),
);

export const loopToggled = defineEdit('loopToggled', withLoopToggled);
export const loopSet = defineEdit('loopSet', withLoop);
export const songLooped = defineEdit('songLooped', withSongLooped);

export const markerNamed = defineEdit('markerNamed', withMarker);
export const markerMoved = defineEdit('markerMoved', withMarkerMoved);
export const markerDeleted = defineEdit('markerDeleted', withoutMarker);

export const barsInserted = defineEdit('barsInserted', withBarsInserted);
export const barsDeleted = defineEdit('barsDeleted', withBarsDeleted);
export const barsDuplicated = defineEdit('barsDuplicated', withBarsDuplicated);
