import {buildSong} from '../../../test/support/songs';
import {MASTER_ID, makeKit, makePad} from '../song/records';
import {slotParamId} from './address';
import {paramGroups, paramName} from './catalogue';
import {resolveParam} from './resolve';
import {param} from './spec';

const kit = makeKit({id: 'kit', name: 'Kit', pads: [makePad({index: 0})]});
const song = buildSong({
  tracks: [
    {},
    {kit, samples: []},
    {componentId: 'acme.piano'},
    {type: 'audio'},
  ],
});
const pluginParams = {
  't2-source': [
    param({key: '7', name: 'Tremolo', min: 0, max: 1, defaultValue: 0}),
  ],
};
const groupsOf = trackId => paramGroups(song, trackId, pluginParams);

test('a track lists its strip, its devices, its pads and its controllers', () => {
  expect(
    Object.keys(song.tracks).map(id => groupsOf(id).map(group => group.title)),
  ).toEqual([
    ['Mixer', 'Glaze', 'MIDI controllers'],
    ['Mixer', 'Pad 1', 'MIDI controllers'],
    ['Mixer', 'acme.piano', 'MIDI controllers'],
    ['Mixer'],
  ]);
});

test('every listed parameter has an address that leads back to it', () => {
  for (const trackId of Object.keys(song.tracks)) {
    for (const {paramId, spec} of groupsOf(trackId).flatMap(
      group => group.params,
    )) {
      expect(resolveParam(song, {trackId, paramId}, pluginParams).spec).toBe(
        spec,
      );
    }
  }
});

test('the master has no sends', () => {
  expect(groupsOf(MASTER_ID)[0].params.map(({paramId}) => paramId)).toEqual([
    'volumeDb',
    'pan',
  ]);
});

test('a name tells whose parameter it is, and a missing plug-in’s has none', () => {
  expect(paramName(song, {trackId: 't1', paramId: 'pad:36:drive'})).toBe(
    'Pad 1 Drive',
  );
  expect(
    paramName(song, {trackId: 't2', paramId: slotParamId('t2-source', '7')}),
  ).toBeNull();
});
