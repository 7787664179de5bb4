import fc from 'fast-check';
import {DEVICES} from '../devices';
import {formatValue} from './formatValue';
import {nudge} from './nudge';
import {PAD_PARAMS} from './padParams';
import {parseValue} from './parseValue';
import {choiceParam, param, travelToValue} from './spec';
import {STRIP_PARAMS} from './stripParams';

const SPECS = {
  ...Object.fromEntries(
    [...PAD_PARAMS, ...STRIP_PARAMS].map(spec => [spec.key, spec]),
  ),
  wave: choiceParam({choices: ['Saw', 'Soft pulse']}),
  ratio: param({min: 1, max: 20, unit: 'ratio'}),
  voices: param({min: 1, max: 8, curve: 'stepped'}),
  angle: param({min: 0, max: 360, unit: 'deg'}),
};

test.each([
  ['volumeDb', -2.5, '−2.5 dB'],
  ['volumeDb', -0.01, '0.0 dB'],
  ['volumeDb', 3, '+3.0 dB'],
  ['volumeDb', -70, '−∞ dB'],
  ['delaySend', 0.5, '−6.0 dB'],
  ['delaySend', 0, '−∞ dB'],
  ['pan', 0.001, 'C'],
  ['pan', 0.24, 'R24'],
  ['pan', -1, 'L100'],
  ['filterHz', 440, '440 Hz'],
  ['filterHz', 999.9, '1.00 kHz'],
  ['releaseMs', 1500, '1.50 s'],
  ['pitchSemis', 5, '+5.0 st'],
  ['drive', 0.18, '18%'],
  ['wave', 1, 'Soft pulse'],
  ['ratio', 4, '4.0:1'],
  ['voices', 3, '3'],
  ['angle', 45, '45.0 deg'],
])('%s at %d reads %s', (key, value, text) => {
  expect(formatValue(value, SPECS[key])).toBe(text);
});

test.each([
  ['volumeDb', '-6', -6],
  ['volumeDb', ' −4,5 DB ', -4.5],
  ['volumeDb', '-inf', -70],
  ['volumeDb', '40', 6],
  ['delaySend', '-20', 0.1],
  ['delaySend', '−∞ dB', 0],
  ['pan', 'l30', -0.3],
  ['pan', '30 L', -0.3],
  ['pan', 'R', 1],
  ['pan', 'centre', 0],
  ['filterHz', '4.2k', 4200],
  ['filterHz', '12,000', 12000],
  ['releaseMs', '0,250 s', 250],
  ['drive', '18', 0.18],
  ['wave', 'soft pulse', 1],
  ['voices', '2.6', 3],
])('%s takes "%s" as %d', (key, text, value) => {
  expect(parseValue(text, SPECS[key])).toBeCloseTo(value, 9);
});

test.each([
  ['volumeDb', ''],
  ['volumeDb', 'loud'],
  ['volumeDb', '3 Hz'],
  ['volumeDb', '1.2.3'],
  ['volumeDb', '3constructor'],
  ['wave', 'Square'],
])('%s refuses "%s"', (key, text) => {
  expect(parseValue(text, SPECS[key])).toBeNull();
});

test('typing what a control shows leaves it showing the same', () => {
  const specs = [
    ...Object.values(SPECS),
    ...Object.values(DEVICES).flatMap(({params}) => params),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...specs),
      fc.integer({min: 0, max: 10000}),
      (spec, step) => {
        const shown = formatValue(travelToValue(step / 10000, spec), spec);
        expect(formatValue(parseValue(shown, spec), spec)).toBe(shown);
      },
    ),
    {seed: 4, numRuns: 3000},
  );
});

test.each([
  ['volumeDb', -2.4, 1, -2],
  ['volumeDb', 5, 10, 6],
  ['pitchSemis', 0.2, -1, -1],
  ['drive', 0.5, 1, 0.51],
  ['wave', 0, 1, 1],
])('%s at %d, nudged %d steps, is %d', (key, value, steps, nudged) => {
  expect(nudge(value, steps, SPECS[key])).toBeCloseTo(nudged, 9);
});
