import {allStrips} from '../../music/routing';
import {withStripFields} from '../../music/song/change';
import {defineEdit} from '../slices/song';

export const stripMuted = defineEdit('stripMuted', (song, {stripId, mute}) =>
  withStripFields(song, stripId, {mute}),
);
export const stripSoloed = defineEdit('stripSoloed', (song, {stripId, solo}) =>
  withStripFields(song, stripId, {solo}),
);
export const solosCleared = defineEdit('solosCleared', song =>
  allStrips(song).reduce(
    (next, {id}) => withStripFields(next, id, {solo: false}),
    song,
  ),
);
