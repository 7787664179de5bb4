import fc from 'fast-check';
import {
  BAND,
  DRUMS,
  compressor,
  withControl,
  withEffects,
} from '../../../test/support/mixingSongs';
import {expectToReopen} from '../../../test/support/reopen';
import {slotParamId} from '../params/address';
import {resolveParam} from '../params/resolve';
import {Refusal} from '../Refusal';
import {allStrips, outputIdOf, renderOrder} from '../routing';
import {Component} from '../song/components';
import {lanesOf, slotsOf} from '../song/queries';
import {isEffect} from './effectSlots';
import {groupsOf, withGroup, withOutput, withoutGroup} from './groupEdits';
import {withInstrument} from './instrumentEdits';
import {
  withEffectAt,
  withEffectCopy,
  withSideChain,
  withSlotReplaced,
  withoutEffect,
} from './slotEdits';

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
        for (const {
          target: {paramId},
        } of lanesOf(song, strip.id)) {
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
