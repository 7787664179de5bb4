import {
  BAND,
  compressor,
  withControl,
  withEffects,
} from '../../../test/support/mixingSongs';
import {addLane} from '../automation/lanes';
import {padParamId, slotParamId} from '../params/address';
import {Refusal} from '../Refusal';
import {withFields} from '../song/change';
import {Component} from '../song/components';
import {lanesOf, slotsOf} from '../song/queries';
import {MASTER_ID, REVERB_RETURN_ID} from '../song/records';
import {isEffect} from './effectSlots';
import {groupsOpenTo, withGroup, withOutput, withoutGroup} from './groupEdits';
import {withInstrument} from './instrumentEdits';
import {keyStripsFor, sideChainName} from './sideChains';
import {
  withEffect,
  withEffectAt,
  withEffectCopy,
  withPreset,
  withSideChain,
  withSlotReplaced,
  withoutEffect,
} from './slotEdits';

const KICK = {trackId: 't0', padNote: 36};

const rackOf = (song, stripId) =>
  slotsOf(song, stripId)
    .filter(isEffect)
    .map(({id, position}) => `${position}:${id}`);
const lanesByParam = (song, stripId) =>
  lanesOf(song, stripId).map(({target}) => target.paramId);

test('a strip takes four effects and refuses a fifth', () => {
  const full = withEffects(BAND, 't1', [...'abcd']);
  expect(rackOf(full, 't1')).toEqual(['0:a', '1:b', '2:c', '3:d']);
  expect(() => withEffects(full, 't1', ['e'])).toThrow(
    'Synth has no free effect slot.',
  );
});

test('effects close up after a removal, but the master keeps its last after the fader', () => {
  const limited = withEffect(BAND, {
    stripId: MASTER_ID,
    device: {id: 'last', componentId: Component.limiter},
  });
  const song = withEffects(limited, MASTER_ID, [...'ab']);
  const place = {stripId: MASTER_ID, slotId: 'a'};
  expect(rackOf(withoutEffect(song, place), MASTER_ID)).toEqual([
    '0:b',
    '3:last',
  ]);
  expect(rackOf(withEffectAt(song, {...place, index: 2}), MASTER_ID)).toEqual([
    '0:b',
    '1:last',
    '3:a',
  ]);
});

test.each([
  ['removed', withoutEffect],
  ['replaced', withSlotReplaced],
])(
  'a %s effect takes its own lanes and mappings with it, and no others',
  (name, edit) => {
    const paramIds = [
      slotParamId('a', 'ratio'),
      slotParamId('b', 'ratio'),
      'pan',
    ];
    const song = paramIds.reduce(
      (next, id) => withControl(next, 't1', id),
      withEffects(BAND, 't1', [...'ab']),
    );
    const edited = edit(song, {
      stripId: 't1',
      slotId: 'a',
      device: compressor('c'),
    });
    expect(lanesByParam(edited, 't1')).toEqual(paramIds.slice(1));
    expect(edited.midiMappings.map(({target}) => target)).toEqual(
      paramIds.slice(1),
    );
  },
);

test('a copy brings its state and its song lanes, and drops a side-chain that would loop', () => {
  const device = {
    id: 'a',
    componentId: 'example.echo',
    stateBlob: 'AAEC',
    sideChain: KICK,
  };
  const automated = withControl(
    withEffect(BAND, {stripId: 't1', device}),
    't1',
    slotParamId('a', 'mix'),
  );
  const song = addLane(automated, {
    trackId: 't1',
    patternId: 't1-p0',
    paramId: slotParamId('a', 'time'),
    idSeed: 'x',
  });
  const copyTo = toStripId =>
    withEffectCopy(song, {
      stripId: 't1',
      slotId: 'a',
      toStripId,
      idSeed: 'copy',
    });

  const copy = slotsOf(copyTo('t2'), 't2')[1];
  expect(copy).toMatchObject({
    trackId: 't2',
    stateBlob: 'AAEC',
    sideChain: KICK,
  });
  expect(lanesByParam(copyTo('t2'), 't2')).toEqual([
    slotParamId(copy.id, 'mix'),
  ]);
  expect(slotsOf(copyTo('t0'), 't0')[1].sideChain).toBeNull();
});

test('a frozen track refuses changes to its slots', () => {
  const frozen = withFields(BAND, 'tracks', 't1', {frozen: {audioFileId: 'f'}});
  expect(() => withEffects(frozen, 't1', ['a'])).toThrow(
    'Unfreeze Synth to change its devices.',
  );
});

test('a synth in place of drums keeps the notes and effects, and lets go of the pads', () => {
  const keyed = withSideChain(withEffects(BAND, 't1', ['a']), {
    stripId: 't1',
    slotId: 'a',
    sideChain: KICK,
  });
  const song = withControl(
    withEffects(keyed, 't0', ['b']),
    't0',
    padParamId(36, 'drive'),
  );
  expect(sideChainName(song, KICK)).toBe('Drums · Kick');

  const changed = withInstrument(song, {
    trackId: 't0',
    device: {id: 'new', componentId: Component.glaze},
  });
  expect(changed.tracks.t0).toMatchObject({
    type: 'instrument',
    instrumentRef: Component.glaze,
    kitId: null,
  });
  expect(changed.notes).toBe(song.notes);
  expect(rackOf(changed, 't0')).toEqual(['0:b']);
  expect([
    changed.samples,
    changed.midiMappings,
    lanesOf(changed, 't0'),
  ]).toEqual([{}, [], []]);
  expect(slotsOf(changed, 't1')[1].sideChain).toEqual({
    trackId: 't0',
    padNote: null,
  });
});

test('routing that would loop is neither offered nor taken', () => {
  const grouped = withGroup(BAND, {groupId: 'g', trackId: 't0'});
  const song = withSideChain(
    withEffects(withEffects(grouped, 't0', ['a']), 't1', ['b']),
    {
      stripId: 't1',
      slotId: 'b',
      sideChain: {trackId: 'g', padNote: null},
    },
  );
  expect(keyStripsFor(song, 't0').map(({id}) => id)).toEqual(['t2']);
  expect(groupsOpenTo(song, 't1')).toEqual([]);
  expect(() => withOutput(song, {trackId: 't1', groupId: 'g'})).toThrow(
    Refusal,
  );
  expect(() =>
    withSideChain(song, {
      stripId: 't0',
      slotId: 'a',
      sideChain: {trackId: 't1', padNote: null},
    }),
  ).toThrow(Refusal);
});

test('a song holds eight groups, and a deleted one hands its tracks to the master', () => {
  const song = [...'abcdefgh'].reduce(
    (next, groupId) => withGroup(next, {groupId, trackId: 't1'}),
    BAND,
  );
  expect(() => withGroup(song, {groupId: 'i'})).toThrow(
    'A song holds at most 8 groups.',
  );
  expect(withoutGroup(song, {groupId: 'h'}).tracks.t1.groupId).toBeNull();
});

test('a preset replaces all of a device, but a return stays wholly wet', () => {
  const preset = {name: 'Hall', params: {size: 0.9, mix: 0.3}};
  const device = {
    id: 'a',
    componentId: Component.reverb,
    params: {width: 0, mix: 1},
  };
  const paramsAfter = (stripId, slotId) =>
    withPreset(withEffect(BAND, {stripId: 't1', device}), {
      stripId,
      slotId,
      preset,
    }).slots[stripId].at(-1).params;
  expect(paramsAfter('t1', 'a')).toEqual(preset.params);
  expect(paramsAfter(REVERB_RETURN_ID, `${REVERB_RETURN_ID}-effect`)).toEqual({
    size: 0.9,
    mix: 1,
  });
});
