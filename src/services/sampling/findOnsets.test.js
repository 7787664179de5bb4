import {range, sortBy, uniq} from 'lodash-es';
import {renderOffline} from '../../../test/support/renderOffline';
import {noise, signal, sine} from '../../../test/support/signals';
import {buildSong} from '../../../test/support/songs';
import {writeSound} from '../../../test/support/sounds';
import {storeInTempFolder} from '../../../test/support/storage';
import {shortestSliceFrac} from '../../music/audio/edges';
import {DEFAULT_SENSITIVITY, transientMarks} from '../../music/audio/slicing';
import {FACTORY_KITS} from '../../music/kits/factory';
import {seededRandom} from '../../music/random';
import {tickToSeconds} from '../../music/time';
import {newId} from '../../utils/newId';
import {bringKit} from '../library';
import {findOnsets} from './findOnsets';
import {loadPeaks} from './peaks';

storeInTempFolder();

/** Gives a function from a sensitivity to the marks, in seconds. */
const slicerFor = async (sides, rateHz = 48000) => {
  const path = `project/${writeSound(newId(), sides, rateHz).fileUri}`;
  const waveform = await loadPeaks(path);
  const onsets = await findOnsets(path, waveform);
  const whole = {
    trim: {startFrac: 0, endFrac: 1},
    gapFrac: shortestSliceFrac(waveform),
  };
  return (sensitivity = DEFAULT_SENSITIVITY) =>
    transientMarks(onsets, {...whole, sensitivity}).map(
      frac => (frac * waveform.frames) / rateHz,
    );
};

/** Two bars of kick, backbeat and hats, with any of the kit's sounds thrown in. */
const randomBeat = (random, pads) => {
  const pick = list => list[Math.floor(random() * list.length)];
  const [timekeeper, every] = [pick([42, 42, 51, 70]), pick([1, 2, 2])];
  return range(32).flatMap(step =>
    [
      (step % 8 === 0 || random() < 0.12) && 36,
      step % 8 === 4 && pick([38, 39]),
      step % every === 0 && (random() < 0.1 ? 46 : timekeeper),
      random() < 0.2 && pick(pads).note,
    ]
      .filter(Boolean)
      .map(pitch => ({
        pitch,
        startTick: step * 240,
        velocity: pick([80, 100, 120]),
      })),
  );
};

test.each(FACTORY_KITS)(
  'in loops of the $name, 95% of hits are marked within 5 ms, and 95% of marks are hits',
  async ({id, pads}) => {
    const random = seededRandom(7);
    const sounds = await bringKit(id, 'project');
    const counts = {hits: 0, found: 0, marks: 0};
    for (const tempo of [72, 90, 105, 120, 140, 174]) {
      const notes = randomBeat(random, pads);
      const song = buildSong({
        tempo,
        tracks: [{...sounds, patterns: [{notes, lengthBars: 2}]}],
      });
      const sampleRateHz = tempo % 20 ? 48000 : 44100;
      const {left, right} = await renderOffline(song, {sampleRateHz});
      const marks = (await slicerFor([left, right], sampleRateHz))();
      const hits = sortBy(
        uniq(notes.map(note => tickToSeconds(note.startTick, song.project))),
      ).slice(1);
      counts.hits += hits.length;
      counts.marks += marks.length;
      counts.found += hits.filter(hit =>
        marks.some(mark => Math.abs(mark - hit) <= 0.005),
      ).length;
    }
    expect(counts.found / counts.hits).toBeGreaterThanOrEqual(0.95);
    expect(counts.found / counts.marks).toBeGreaterThanOrEqual(0.95);
  },
);

test('steady sounds and silence have no transients', async () => {
  for (const sound of [sine(41, 96000), noise(96000), signal(96000, () => 0)]) {
    expect((await slicerFor([sound]))()).toEqual([]);
  }
});

test('a higher sensitivity finds quieter hits too, once each, all through a long file', async () => {
  const hiss = noise(16 * 2 ** 17);
  const hits = signal(
    hiss.length,
    frame =>
      hiss[frame] *
      (0.02 + [1, 0.04][(frame >> 17) % 2] * 0.999 ** (frame % 2 ** 17)),
  );
  const marksAt = await slicerFor([hits]);
  expect([5, 60].map(sensitivity => marksAt(sensitivity).length)).toEqual([
    7, 15,
  ]);
});
