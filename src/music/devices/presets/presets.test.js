import {countBy, map, mean, range, uniq} from 'lodash-es';
import {DEVICES} from '..';
import {audition} from '../../../../test/devices/audition';
import {renderOffline} from '../../../../test/support/renderOffline';
import {peakOf, rmsDb} from '../../../../test/support/signals';
import {presetsOf} from '.';
import {GLAZE_PRESETS} from './glaze';
import {presetForProgram} from './programs';

const MATCHED_LUFS = -20;

test.each(Object.keys(DEVICES))(
  'the presets of %s have names of their own, and only values that it can take',
  componentId => {
    const presets = presetsOf(componentId);
    expect(uniq(map(presets, 'name')).length).toBe(Math.max(presets.length, 4));
    for (const [key, value] of presets.flatMap(({params}) =>
      Object.entries(params),
    )) {
      const {min, max} = DEVICES[componentId].params.find(
        spec => spec.key === key,
      );
      expect(value).toBeGreaterThanOrEqual(min);
      expect(value).toBeLessThanOrEqual(max);
    }
  },
);

test('Glaze has at least eight presets of each of five kinds', () => {
  const counts = Object.values(countBy(GLAZE_PRESETS, 'category'));
  expect(counts.filter(count => count >= 8)).toHaveLength(5);
});

test('every General MIDI program has a preset that plays chords', () => {
  expect(
    range(128).filter(program => presetForProgram(program).params.voiceMode),
  ).toEqual([]);
  expect(
    [0, 24, 33, 48, 73].map(program => presetForProgram(program).category),
  ).toEqual(['Keys', 'Pluck', 'Bass', 'Pad', 'Lead']);
});

test.each(GLAZE_PRESETS)(
  '$name is as loud as the others at any rate, with headroom, no DC and a whole tail',
  async preset => {
    for (const sampleRateHz of [44100, 48000, 96000]) {
      const {left, integratedLufs, truePeak} = await renderOffline(
        audition(preset),
        {sampleRateHz},
      );
      expect(Math.abs(integratedLufs - MATCHED_LUFS)).toBeLessThan(0.7);
      expect(truePeak).toBeLessThan(0.8);
      expect(Math.abs(mean(left))).toBeLessThan(1e-3);
      expect(peakOf(left.subarray(-48))).toBeLessThan(1e-4);
    }
  },
);

test('no two presets of Glaze sound alike', async () => {
  const sounds = [];
  for (const preset of GLAZE_PRESETS) {
    const {left} = await renderOffline(audition({...preset, category: 'Lead'}));
    const thinned = left
      .subarray(0, 4 * 48000)
      .filter((_, frame) => frame % 37 === 0);
    const levelDb = rmsDb(thinned);
    sounds.push({
      name: preset.name,
      samples: thinned.map(sample => sample / 10 ** (levelDb / 20)),
    });
  }
  const twins = sounds.flatMap((one, index) =>
    sounds
      .slice(0, index)
      .filter(
        other =>
          rmsDb(one.samples.map((sample, at) => sample - other.samples[at])) <
          -14,
      )
      .map(other => [one.name, other.name]),
  );
  expect(twins).toEqual([]);
});
