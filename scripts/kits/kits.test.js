import {execFileSync} from 'node:child_process';
import {mean, range} from 'lodash-es';
import {FACTORY_KITS, FACTORY_SOUNDS} from '../../src/music/kits/factory';
import {largestDifference, peakOf} from '../../test/support/signals';
import {renderSound} from './renderSound';

/** A kit's files one after the other, as ffmpeg reads their left sides. */
const readKit = ({sounds}) => {
  const lefts = range(sounds.length).map(
    at => `[${at}]pan=mono|c0=c0[s${at}];`,
  );
  const inputs = range(sounds.length).map(at => `[s${at}]`);
  const bytes = execFileSync(
    'ffmpeg',
    [
      ...[
        '-loglevel',
        'error',
        ...sounds.flatMap(({path}) => ['-i', `generated/${path}`]),
      ],
      ...[
        '-filter_complex',
        [...lefts, ...inputs, `concat=${sounds.length}:0:1`].join(''),
      ],
      ...['-f', 'f32le', '-'],
    ],
    {maxBuffer: 2 ** 26},
  );
  return new Float32Array(Uint8Array.from(bytes).buffer);
};

test.each(FACTORY_KITS)(
  'every sound of the $name starts at once, has headroom and no offset, and dies away',
  kit => {
    const all = readKit(kit);
    let start = 0;
    for (const {name, durationMs} of kit.sounds) {
      const samples = all.subarray(start, (start += durationMs * 48));
      const peak = peakOf(samples);
      expect({
        name,
        hasHeadroom: peak > 0.12 && peak < 0.7,
        startsAtOnce: peakOf(samples.subarray(0, 240)) > peak / 20,
        isCentred: Math.abs(mean(samples)) < 1e-4,
        diesAway: peakOf(samples.subarray(0.75 * samples.length)) < peak / 50,
        endsSilent: peakOf(samples.subarray(-48)) < 1e-5,
      }).toEqual({
        name,
        hasHeadroom: true,
        startsAtOnce: true,
        isCentred: true,
        diesAway: true,
        endsSilent: true,
      });
    }
    expect(start).toBe(all.length);
  },
);

test('a sound is the same each time it is synthesised', () => {
  const [kick] = renderSound(FACTORY_SOUNDS[0]);
  expect(largestDifference(kick, readKit(FACTORY_KITS[0]))).toBeLessThan(1e-7);
});
