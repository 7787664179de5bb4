import fc from 'fast-check';
import {PATTERN, fieldsIn, songOf} from '../../../test/support/patterns';
import {notesAt} from '../../../test/support/songs';
import {GRIDS} from '../grid';
import {TIME_SIG_DENS} from '../limits';
import {makePad} from '../song/records';
import {keyRows, padRows} from './rows';
import {pageSteps} from './stepPages';
import {paintSteps, stepOf} from './steps';

const paint = (song, steps, isOn) =>
  paintSteps(song, {...PATTERN, pitch: 60, gridTicks: 240, steps, isOn});

test('a note shows in the nearest step on its own side of the end', () => {
  const grid = {gridTicks: 240, endTick: 3840};
  expect(
    notesAt([100, 130, 3830, 3845]).map(note => stepOf(note, grid)),
  ).toEqual([0, 1, 15, 16]);
});

test('an off-grid note survives painting over it and erasing beside it', () => {
  const painted = paint(songOf(notesAt([500])), [1, 2, 3], true);
  expect(fieldsIn(painted, 'startTick')).toEqual([240, 500, 720]);
  expect(fieldsIn(paint(painted, [1, 3], false), 'startTick')).toEqual([500]);
  expect(fieldsIn(paint(painted, [2], false), 'startTick')).toEqual([240, 720]);
});

test('every pitch in use has a row, with no pad or outside a folded scale', () => {
  const pads = [makePad({index: 0, sampleId: 'kick'}), makePad({index: 1})];
  const rows = padRows({
    pads,
    samples: {kick: {name: 'Kick'}},
    usedPitches: [36, 60],
  });
  expect(rows.map(row => row.name)).toEqual(['Kick', 'Pad 2', 'C4, no pad']);

  const folded = keyRows({
    key: {scaleRoot: 0, scaleName: 'major'},
    isFolded: true,
    usedPitches: [61],
  });
  expect(folded.filter(row => row.isDark).map(row => row.name)).toEqual([
    'C#4',
  ]);
});

test.each([
  ['4/4 in sixteenths', 4, 4, 240, 32, 8, [8, 8, 8, 8]],
  ['7/8 in eighths', 7, 8, 480, 14, 8, [7, 7]],
  ['5/4 in sixteenths', 5, 4, 240, 20, 8, [8, 8, 4]],
  ['4/4 in triplets', 4, 4, 320, 12, 8, [6, 6]],
  ['4/4 on a tablet', 4, 4, 240, 48, 40, [32, 16]],
])(
  'pages of %s keep to bars and beats',
  (_, timeSigNum, timeSigDen, gridTicks, stepCount, maxColumns, sizes) => {
    const {pages} = pageSteps({
      meter: {timeSigNum, timeSigDen},
      gridTicks,
      stepCount,
      maxColumns,
    });
    expect(pages.map(page => page.toStep - page.fromStep)).toEqual(sizes);
  },
);

test('in any meter and grid, each step is on one page and each page fits', () => {
  const layouts = fc.record({
    meter: fc.record({
      timeSigNum: fc.integer({min: 1, max: 32}),
      timeSigDen: fc.constantFrom(...TIME_SIG_DENS),
    }),
    gridTicks: fc.constantFrom(...GRIDS.map(grid => grid.ticks)),
    stepCount: fc.integer({min: 1, max: 300}),
    maxColumns: fc.integer({min: 1, max: 40}),
  });
  fc.assert(
    fc.property(layouts, layout => {
      const {pages, columns} = pageSteps(layout);
      expect([...pages.map(page => page.fromStep), layout.stepCount]).toEqual([
        0,
        ...pages.map(page => page.toStep),
      ]);
      expect(
        Math.max(...pages.map(page => page.toStep - page.fromStep)),
      ).toBeLessThanOrEqual(columns);
      expect(columns).toBeLessThanOrEqual(layout.maxColumns);
    }),
    {seed: 1, numRuns: 300},
  );
});
