import {pickBy} from 'lodash-es';

const withKept = (song, table, isKept) =>
  Object.values(song[table]).every(isKept)
    ? song
    : {...song, [table]: pickBy(song[table], isKept)};

/** Forgets the audio files that nothing plays, and the copies of library sounds on no pad. */
export const withoutUnusedAudio = song => {
  const audioFileIds = new Set([
    ...Object.values(song.clips)
      .flat()
      .flatMap(clip => [clip.audioFileId, ...clip.takeIds]),
    ...Object.values(song.tracks).map(track => track.frozen?.audioFileId),
  ]);
  const sampleIds = new Set(
    Object.values(song.kits).flatMap(kit => kit.pads.map(pad => pad.sampleId)),
  );
  return withKept(
    withKept(song, 'audioFiles', ({id}) => audioFileIds.has(id)),
    'samples',
    ({id, libraryId}) => sampleIds.has(id) || libraryId === null,
  );
};
