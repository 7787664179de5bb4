import fc from 'fast-check';
import {mean, range} from 'lodash-es';
import {
  driveOutput,
  eqResponseDb,
  filterResponseDb,
} from '../../src/music/devices/curves';
import {DRIVE_SHAPES} from '../../src/music/devices/drive';
import {FILTER_TYPES} from '../../src/music/devices/filter';
import {gainToDb} from '../../src/music/params/decibels';
import {Component} from '../../src/music/song/components';
import {anyValuesOf} from '../support/anyValuesOf';
import {renderOffline} from '../support/renderOffline';
import {largestDifference, noise, signal, sine} from '../support/signals';
import {buildSong} from '../support/songs';
import {toneLevel} from '../support/spectrum';
import {storeInTempFolder} from '../support/storage';
import {RATES_HZ, throughEffect} from './throughEffect';

// Each makes whole cycles in a tenth of a second, so none leaks into another's reading.
const PROBES_HZ = [20, 40, 90, 200, 470, 1000, 2300, 5000, 9000, 14000, 19000];
const PROBE_LEVEL = 0.05;

storeInTempFolder();

describe.each(RATES_HZ)('at %d Hz', rateHz => {
  const tenthAt = (samples, seconds) =>
    samples.subarray(seconds * rateHz).subarray(0, rateHz / 10);
  const dbIn = (samples, hz) => gainToDb(toneLevel(samples, hz, rateHz));

  test.each([
    ['EQ', Component.eq, eqResponseDb],
    ['Filter', Component.filter, filterResponseDb],
  ])(
    'the %s is within 0.05 dB of the curve that it draws',
    async (_, componentId, responseDb) => {
      const tones = PROBES_HZ.map(hz =>
        sine(hz, 4.2 * rateHz, {rateHz, level: PROBE_LEVEL}),
      );
      const probes = signal(tones[0].length, frame =>
        tones.reduce((sum, tone) => sum + tone[frame], 0),
      );
      const matchesCurve = async params => {
        const {left, values} = await throughEffect(
          componentId,
          {...params, sweepSemis: 0},
          [probes],
          {rateHz},
        );
        for (const hz of PROBES_HZ.filter(
          each => responseDb(values, each, rateHz) > -60,
        )) {
          const heardDb = dbIn(tenthAt(left, 4), hz) - gainToDb(PROBE_LEVEL);
          expect(heardDb).toBeCloseTo(responseDb(values, hz, rateHz), 1);
        }
      };
      await fc.assert(
        fc.asyncProperty(anyValuesOf(componentId), matchesCurve),
        {
          seed: rateHz,
          numRuns: 25,
          unbiased: true,
          endOnFailure: true,
        },
      );
    },
  );

  test.each(FILTER_TYPES)(
    "Glaze's %s filter has the shape that it draws",
    async type => {
      const values = {
        filterType: FILTER_TYPES.indexOf(type),
        cutoffHz: 900,
        resonance: 0.6,
      };
      const params = {
        ...values,
        osc2Level: 0,
        envelopeSemis: 0,
        keyTracking: 0,
        velocityToFilter: 0,
        sustain: 1,
      };
      const song = buildSong({
        tracks: [
          {params, notes: [{startTick: 0, durationTicks: 1920, pitch: 45}]},
        ],
      });
      const saw = tenthAt(
        (await renderOffline(song, {sampleRateHz: rateHz})).left,
        0.5,
      );
      const gapsDb = [1, 3, 7, 8, 9, 16, 30].map(
        harmonic =>
          dbIn(saw, 110 * harmonic) +
          gainToDb(harmonic) -
          filterResponseDb(values, 110 * harmonic, rateHz),
      );
      expect(Math.max(...gapsDb) - Math.min(...gapsDb)).toBeLessThan(0.05);
    },
  );

  test('a flat EQ changes no sample', async () => {
    const input = noise(5000);
    const {left} = await throughEffect(Component.eq, {}, [input], {rateHz});
    expect(largestDifference(left, input)).toBe(0);
  });

  describe.each(DRIVE_SHAPES)('the %s drive', name => {
    const drive = (input, params) =>
      throughEffect(
        Component.drive,
        {shape: DRIVE_SHAPES.indexOf(name), toneHz: 20000, ...params},
        [input],
        {rateHz},
      );

    test('follows the curve that it draws, in time with the dry sound and with no DC', async () => {
      const input = sine(300, 2 * rateHz, {rateHz});
      const {left, values} = await drive(input, {
        driveDb: 16,
        mix: 0.6,
        outputDb: -3,
      });
      const drawn = tenthAt(input, 1).map(sample =>
        driveOutput(values, sample),
      );
      const offset = mean(drawn);
      expect(
        largestDifference(
          tenthAt(left, 1),
          drawn.map(sample => sample - offset),
        ),
      ).toBeLessThan(0.01);
      expect(mean(tenthAt(left, 1))).toBeCloseTo(0, 4);
    });

    test('folds nothing back within 70 dB of a high note', async () => {
      const hz = 2090;
      const {left} = await drive(sine(hz, 2 * rateHz, {rateHz}), {driveDb: 24});
      const aliasesHz = range(1, 400)
        .map(harmonic => (harmonic * hz) % rateHz)
        .map(wrappedHz => Math.min(wrappedHz, rateHz - wrappedHz))
        .filter(aliasHz => aliasHz < 15000 && aliasHz % hz !== 0);
      const loudestDb = Math.max(
        ...aliasesHz.map(aliasHz => dbIn(tenthAt(left, 1), aliasHz)),
      );
      expect(loudestDb).toBeLessThan(gainToDb(0.25) - 70);
    });
  });
});
