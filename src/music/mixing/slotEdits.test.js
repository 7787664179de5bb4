import fc from 'fast-check';
import {expectToReopen} from '../../../test/support/reopen';
import {buildSong} from '../../../test/support/songs';
import {addLane} from '../automation/lanes';
import {padParamId, slotParamId} from '../params/address';
import {resolveParam} from '../params/resolve';
import {Refusal} from '../Refusal';
import {allStrips, outputIdOf, renderOrder} from '../routing';
import {withFields} from '../song/change';
import {Component} from '../song/components';
import {lanesOf, slotsOf} from '../song/queries';
import {
  MASTER_ID,
  makeKit,
  makeMidiMapping,
  makePad,
  makeSample,
} from '../song/records';
import {isEffect} from './effectSlots';
import {
  groupsOf,
  groupsOpenTo,
  withGroup,
  withOutput,
  withoutGroup,
} from './groupEdits';
import {withInstrument} from './instrumentEdits';
import {keyStripsFor, sideChainName} from './sideChains';
import {
  withEffect,
  withEffectAt,
  withEffectCopy,
  withSideChain,
  withSlotReplaced,
  withoutEffect,
} from './slotEdits';

const DRUMS = {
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
const BAND = buildSong({tracks: [DRUMS, {}, {}]});
const KICK = {trackId: 't0', padNote: 36};

const compressor = id => ({id, componentId: Component.compressor});
const withEffects = (song, stripId, ids) =>
  ids.reduce(
    (next, id) => withEffect(next, {stripId, device: compressor(id)}),
    song,
  );
const rackOf = (song, stripId) =>
  slotsOf(song, stripId)
    .filter(isEffect)
    .map(({id, position}) => `${position}:${id}`);
const lanesByParam = (song, stripId) =>
  lanesOf(song, stripId).map(({target}) => target.paramId);

/** Gives a parameter a lane along the song and a hardware knob. */
const withControl = (song, trackId, paramId) => {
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

/** One edit, chosen and aimed by three numbers. */
const afterRandomEdit = (song, [kind, first, second], step) => {
  const pickFrom = (list, number) => list[number % list.length];
  const id = `e${step}`;
  const stripId = pickFrom(allStrips(song), second).id;
  const trackId = pickFrom(Object.keys(song.tracks), second);
  const groupId = pickFrom(groupsOf(song), first)?.id;
  const slot = pickFrom(
    Object.values(song.slots).flat().filter(isEffect),
    first,
  );
  const place = {stripId: slot?.trackId, slotId: slot?.id};
  const componentId = pickFrom(
    [Component.glaze, Component.drum, Component.keys],
    first,
  );
  const edits = [
    () => withEffects(song, stripId, [id]),
    () => withGroup(song, {groupId: id, trackId}),
    () => withInstrument(song, {trackId, device: {id, componentId}, ...DRUMS}),
    groupId && (() => withOutput(song, {trackId, groupId})),
    groupId && (() => withoutGroup(song, {groupId})),
    slot && (() => withoutEffect(song, place)),
    slot && (() => withSlotReplaced(song, {...place, device: compressor(id)})),
    slot && (() => withEffectAt(song, {...place, index: second % 4})),
    slot &&
      (() => withEffectCopy(song, {...place, toStripId: stripId, idSeed: id})),
    slot &&
      (() =>
        withSideChain(song, {
          ...place,
          sideChain: {trackId: stripId, padNote: null},
        })),
    slot &&
      (() => withControl(song, slot.trackId, slotParamId(slot.id, 'ratio'))),
  ];
  try {
    return pickFrom(edits.filter(Boolean), kind)();
  } catch (error) {
    if (error instanceof Refusal) {
      return song;
    }
    throw error;
  }
};

test('any run of edits leaves a song that reopens, with no loop and no lane adrift', () => {
  const steps = fc.array(fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)), {
    minLength: 20,
    maxLength: 60,
  });
  fc.assert(
    fc.property(steps, run => {
      const song = run.reduce(afterRandomEdit, BAND);
      const order = renderOrder(song);
      for (const strip of allStrips(song)) {
        const earlier = order.slice(0, order.indexOf(strip.id));
        const slots = slotsOf(song, strip.id);
        expect(earlier).not.toContain(outputIdOf(song, strip));
        expect(earlier).toEqual(
          expect.arrayContaining(
            slots.flatMap(({sideChain}) => sideChain?.trackId ?? []),
          ),
        );
        expect(new Set(slots.map(({position}) => position)).size).toBe(
          slots.length,
        );
        for (const paramId of lanesByParam(song, strip.id)) {
          expect(
            resolveParam(song, {trackId: strip.id, paramId}),
          ).not.toBeNull();
        }
      }
      expectToReopen(song);
    }),
    {seed: 9, numRuns: 60},
  );
});
