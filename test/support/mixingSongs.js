/** A small band, and the steps that tests of slots and routing build on it. */
import {addLane} from '../../src/music/automation/lanes';
import {withEffect} from '../../src/music/mixing/slotEdits';
import {Component} from '../../src/music/song/components';
import {
  makeKit,
  makeMidiMapping,
  makePad,
  makeSample,
} from '../../src/music/song/records';
import {buildSong} from './songs';

export const DRUMS = {
  kit: makeKit({name: 'Kit', pads: [makePad({index: 0, sampleId: 'kick'})]}),
  samples: [
    makeSample({
      id: 'kick',
      name: 'Kick',
      fileUri: 'kick.wav',
      sampleRate: 48000,
      channels: 1,
      durationMs: 100,
    }),
  ],
};
export const BAND = buildSong({tracks: [DRUMS, {}, {}]});

export const compressor = id => ({id, componentId: Component.compressor});
export const withEffects = (song, stripId, ids) =>
  ids.reduce(
    (next, id) => withEffect(next, {stripId, device: compressor(id)}),
    song,
  );

/** Gives a parameter a lane along the song and a hardware knob. */
export const withControl = (song, trackId, paramId) => {
  const id = `${trackId} ${paramId}`;
  const mapping = makeMidiMapping({
    id,
    portId: 'port',
    channel: 0,
    cc: song.midiMappings.length,
    trackId,
    target: paramId,
  });
  return song.midiMappings.some(other => other.id === id)
    ? song
    : {
        ...addLane(song, {trackId, paramId, idSeed: id}),
        midiMappings: [...song.midiMappings, mapping],
      };
};
