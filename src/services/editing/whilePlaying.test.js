import {openLiveRig} from '../../../test/support/liveRig';
import {PATTERN, songOf} from '../../../test/support/patterns';
import {peakOf, toneIn} from '../../../test/support/signals';
import * as edits from '../../stores/edits/notes';
import {editUndone} from '../../stores/slices/song';
import {play} from '../transport';
import {startTransportJobs} from '../transport/jobs';

const MIDDLE_C_HZ = 261.63;
const NOTE = {startTick: 10, pitch: 60, durationTicks: 1910};

test.each([
  ['deleted', edits.notesDeleted(PATTERN)],
  ['dragged to another pitch', edits.notesMoved({...PATTERN, deltaRows: 4})],
  [
    'dragged past the playhead',
    edits.notesMoved({...PATTERN, deltaSteps: 14, stepTicks: 240}),
  ],
  [
    'cut shorter than it has sounded',
    edits.notesResized({...PATTERN, deltaTicks: -1680, minTicks: 240}),
  ],
  ['quantized', edits.notesQuantized({...PATTERN, gridTicks: 240})],
  ['replaced', edits.notesAdded({...PATTERN, idSeed: 'other', notes: [NOTE]})],
  ['undone', editUndone()],
])('a note that is %s while it sounds does not hang', (_, action) => {
  const {dispatch, render} = openLiveRig(songOf([]), {
    jobs: [startTransportJobs],
  });
  dispatch(edits.notesAdded({...PATTERN, notes: [NOTE]}));
  dispatch(play());
  expect(
    toneIn(render(24000).left.subarray(19200), MIDDLE_C_HZ).level,
  ).toBeGreaterThan(0.01);

  dispatch(action);
  render(48000);
  expect(peakOf(render(4800).left)).toBe(0);
});
