import {pickBy} from 'lodash-es';
import {audioFileIdsInUse, sampleIdsInUse} from '../tracks/trackEdits';

const withKept = (song, table, isKept) =>
  Object.values(song[table]).every(isKept)
    ? song
    : {...song, [table]: pickBy(song[table], isKept)};

/** Forgets the audio files that nothing plays, and the copies of library sounds on no pad. */
export const withoutUnusedAudio = song => {
  const audioFileIds = new Set(audioFileIdsInUse(song));
  const sampleIds = new Set(sampleIdsInUse(song));
  return withKept(
    withKept(song, 'audioFiles', ({id}) => audioFileIds.has(id)),
    'samples',
    ({id, libraryId}) => sampleIds.has(id) || libraryId === null,
  );
};
