import {padName} from '../notes/rows';
import {allStrips, wouldLoop} from '../routing';
import {Component} from '../song/components';
import {kitOf, stripOf} from '../song/queries';

/** The tracks and groups that a device on a strip can listen to without closing a loop. */
export const keyStripsFor = (song, stripId) =>
  allStrips(song).filter(
    ({id, type}) =>
      type !== 'return' && !wouldLoop(song, {fromId: id, toId: stripId}),
  );

/** The pads of a drum track that have a sound, as `{padNote, name}`. */
export const keyPadsOf = (song, trackId) =>
  song.tracks[trackId]?.instrumentRef === Component.drum
    ? (kitOf(song, trackId)?.pads ?? [])
        .filter(({sampleId}) => song.samples[sampleId])
        .map((pad, index, pads) => ({
          padNote: pad.note,
          name: padName(pad, song.samples, pads),
        }))
    : [];

/** "Drums", or "Drums · Kick". */
export const sideChainName = (song, {trackId, padNote}) => {
  const stripName = stripOf(song, trackId)?.name;
  const pad = keyPadsOf(song, trackId).find(key => key.padNote === padNote);
  return padNote === null
    ? stripName
    : `${stripName} · ${pad?.name ?? 'an empty pad'}`;
};
