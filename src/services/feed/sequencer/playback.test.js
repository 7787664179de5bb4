import fc from 'fast-check';
import {map, maxBy, range, sortBy, sortedUniq, uniqBy} from 'lodash-es';
import {
  CLICK_PITCH,
  clickFrames,
  clickKit,
} from '../../../../test/support/clicks';
import {renderOffline} from '../../../../test/support/renderOffline';
import {BAR_TICKS, buildSong} from '../../../../test/support/songs';
import {storeInTempFolder} from '../../../../test/support/storage';
import {withClipsSplit} from '../../../music/clips/clipEdits';
import {
  clipEndTick,
  clipStartTick,
  patternTicks,
} from '../../../music/song/queries';
import {makeLane} from '../../../music/song/records';
import {barsToTicks, tickToSeconds} from '../../../music/time';
import {listHeardEvents} from '../../render/listHeardEvents';

storeInTempFolder();

const between = (min, max) => fc.integer({min, max});

const timing = fc.record({
  tempo: between(4000, 30000).map(hundredths => hundredths / 100),
  timeSigNum: between(1, 9),
  timeSigDen: fc.constantFrom(2, 4, 8, 16),
  tempoChanges: fc
    .array(fc.record({tick: between(1, 9000), tempo: between(60, 999)}), {
      maxLength: 3,
    })
    .map(changes => sortBy(uniqBy(changes, 'tick'), 'tick')),
});

const clips = fc
  .array(fc.record({halves: between(1, 4), offsetTicks: between(0, 5000)}), {
    minLength: 1,
    maxLength: 2,
  })
  .map(list =>
    list.map(({halves, offsetTicks}, at) => ({
      startBar: 2 * at,
      lengthBars: halves / 2,
      offsetTicks,
    })),
  );

const notesWith = fields =>
  fc.array(
    fc.record({
      startTick: between(0, 2500),
      durationTicks: between(1, 6000),
      ...fields,
    }),
    {minLength: 4},
  );

/** Each note of the first track as `[startTick, endTick]`, worked out the plain way. */
const laidOut = song => {
  const length = patternTicks(song.patterns['t0-p0'], song.project);
  const spans = song.clips.t0.flatMap(clip => {
    const [start, end] = [clipStartTick, clipEndTick].map(edge =>
      edge(clip, song.project),
    );
    return song.notes['t0-p0']
      .filter(note => note.startTick < length)
      .flatMap(note =>
        range(start - clip.offsetTicks + note.startTick, end, length)
          .filter(tick => tick >= start)
          .map(tick => [tick, Math.min(tick + note.durationTicks, end)]),
      );
  });
  return sortBy(spans, [0, 1]);
};

test('every note of a random song sounds on the frame of its tick, and ends where it should', () =>
  fc.assert(
    fc.asyncProperty(
      timing,
      clips,
      notesWith({pitch: fc.constant(CLICK_PITCH)}),
      async (project, placed, notes) => {
        const song = buildSong({
          ...project,
          tracks: [{...clickKit(), patterns: [{notes}], clips: placed}],
        });
        const spans = laidOut(song);
        const frames = sortedUniq(map(spans, 0)).map(
          tick => tickToSeconds(tick, song.project) * 48000,
        );

        const heard = clickFrames((await renderOffline(song)).left);
        expect(heard).toHaveLength(frames.length);
        heard.forEach((frame, at) =>
          expect(Math.abs(frame - frames[at])).toBeLessThan(0.501),
        );

        const listed = (await listHeardEvents(song)).t0?.notes ?? [];
        const listedSpans = listed.map(note => [
          note.startTick,
          note.startTick + note.durationTicks,
        ]);
        expect(sortBy(listedSpans, [0, 1])).toEqual(spans);
      },
    ),
    {seed: 1, numRuns: 30},
  ));

test('splitting clips anywhere changes nothing, with swing, chance and ratchets', () =>
  fc.assert(
    fc.asyncProperty(
      timing,
      clips,
      notesWith({
        pitch: between(60, 64),
        chance: fc.constantFrom(0.5, 1),
        ratchet: between(1, 4),
      }),
      fc.array(between(5, 95), {minLength: 1, maxLength: 5}),
      async (project, placed, notes, percents) => {
        const song = buildSong({
          ...project,
          tracks: [{patterns: [{notes, swingPercent: 62}], clips: placed}],
        });
        const split = percents.reduce((before, percent, at) => {
          const clip = maxBy(before.clips.t0, 'lengthBars');
          const bar = clip.startBar + (clip.lengthBars * percent) / 100;
          const tick = barsToTicks(bar, song.project);
          return withClipsSplit(before, {
            clipIds: [clip.id],
            tick,
            idSeed: `split${at}`,
          });
        }, song);
        expect(split.clips.t0).toHaveLength(placed.length + percents.length);
        expect(await listHeardEvents(split)).toEqual(
          await listHeardEvents(song),
        );
      },
    ),
    {seed: 2, numRuns: 40},
  ));

test('a long part keeps a note whole across its patterns, with its expression and controllers', async () => {
  const mpe = {
    ticks: [0, 100],
    bend: [0, 2],
    pressure: [0, 0],
    slide: [0.5, 0.5],
  };
  const song = buildSong({
    tracks: [
      {
        patterns: [{notes: [{startTick: 3000, durationTicks: 2000, mpe}]}, {}],
        clips: [{}, {pattern: 1, startBar: 1, continuesPrevious: true}],
      },
    ],
  });
  const pedal = makeLane({
    id: 'pedal',
    trackId: 't0',
    patternId: 't0-p1',
    target: {kind: 'internal', paramId: 'midi:cc64'},
    points: [
      {tick: 7, value: 0},
      {tick: 7, value: 1},
    ],
  });
  const {notes, controllers} = (
    await listHeardEvents({...song, lanes: {t0: [pedal]}})
  ).t0;

  expect(notes).toMatchObject([
    {startTick: 3000, durationTicks: 2000, velocity: 100},
  ]);
  expect(notes[0].expression.at(-1)).toEqual({
    tick: 3100,
    key: 'bend',
    value: 2,
  });
  expect(controllers).toEqual([
    {tick: BAR_TICKS, key: 'cc64', value: 0},
    {tick: BAR_TICKS + 7, key: 'cc64', value: 127},
    {tick: 2 * BAR_TICKS, key: 'cc64', value: 0},
  ]);
});
