import {findLast, map} from 'lodash-es';
import {
  compressorOutputDb,
  limiterOutputDb,
} from '../../src/music/devices/curves';
import {dbToGain, gainToDb} from '../../src/music/params/decibels';
import {Component} from '../../src/music/song/components';
import {liveEngine} from '../../src/services/AudioEngine';
import {ffmpegLoudness} from '../support/ffmpegLoudness';
import {openLiveRig} from '../support/liveRig';
import {joined, noise, peakOf, signal, sine} from '../support/signals';
import {storeInTempFolder} from '../support/storage';
import {RATES_HZ, songWithEffect, throughEffect} from './throughEffect';

storeInTempFolder();

describe.each(RATES_HZ)('at %d Hz', rateHz => {
  const secondAt = (db, hz = 997) =>
    sine(hz, rateHz, {rateHz, level: dbToGain(db)});
  const peakDbAt = (samples, seconds, span = 0.1) =>
    gainToDb(
      peakOf(samples.subarray(seconds * rateHz, (seconds + span) * rateHz)),
    );

  test.each([2, 4, 20])(
    'the compressor keeps to a ratio of %d, on a bass note too',
    async ratio => {
      const input = joined(secondAt(-30), secondAt(-4), secondAt(-4, 60));
      const {left} = await throughEffect(
        Component.compressor,
        {thresholdDb: -24, ratio, kneeDb: 0},
        [input],
        {rateHz},
      );
      expect(peakDbAt(left, 0.8)).toBeCloseTo(-30, 2);
      for (const seconds of [1.8, 2.8]) {
        expect(
          Math.abs(peakDbAt(left, seconds) - (-24 + 20 / ratio)),
        ).toBeLessThan(0.3);
      }
    },
  );

  test.each([
    [
      Component.compressor,
      {kneeDb: 18, ratio: 6, makeupDb: 7, mix: 0.6},
      compressorOutputDb,
    ],
    [Component.limiter, {gainDb: 9, ceilingDb: -6}, limiterOutputDb],
  ])(
    '%s follows the curve that it draws, and treats both sides alike',
    async (componentId, params, outputDb) => {
      const levelsDb = [-40, -24, -18, -12, -1];
      const input = joined(...levelsDb.map(db => secondAt(db)));
      const {left, right, values} = await throughEffect(
        componentId,
        params,
        [input.map(sample => sample / 10), input],
        {rateHz},
      );
      levelsDb.forEach((db, second) => {
        expect(peakDbAt(right, second + 0.7)).toBeCloseTo(
          outputDb(values, db),
          1,
        );
        expect(peakDbAt(left, second + 0.7)).toBeCloseTo(
          outputDb(values, db) - 20,
          1,
        );
      });
    },
  );

  test('the compressor goes 63% of the way in its attack time, and in its release time', async () => {
    const compress = async params =>
      (
        await throughEffect(
          Component.compressor,
          {thresholdDb: -20, ratio: 2, kneeDb: 0, ...params},
          [joined(secondAt(0, 2003), secondAt(-30, 2003))],
          {rateHz},
        )
      ).left;
    expect(peakDbAt(await compress({attackMs: 100}), 0.1, 0.003)).toBeCloseTo(
      -6.3,
      0,
    );
    expect(
      peakDbAt(await compress({attackMs: 1, releaseMs: 400}), 1.4, 0.003),
    ).toBeCloseTo(-33.7, 0);
  });

  const hiss = noise(rateHz);
  test.each([
    ['white noise', hiss],
    ['noise that is all full-scale', hiss.map(Math.sign)],
    ['lone clicks', signal(rateHz, frame => (frame % 4999 === 0 ? 1 : 0))],
    [
      'sudden bursts',
      hiss.map((sample, frame) => (frame % 7001 < 300 ? sample : sample / 100)),
    ],
    [
      'a tone whose crests fall between samples',
      signal(rateHz, frame => (frame % 4 < 2 ? 0.7 : -0.7)),
    ],
    [
      'a sweep',
      signal(rateHz, frame =>
        Math.sin(Math.PI * 20000 * (frame / rateHz) ** 2),
      ),
    ],
  ])(
    "the limiter holds %s within 0.2 dB of its ceiling, by ffmpeg's true peak",
    async (_, input) => {
      for (const params of [
        {gainDb: 24, releaseMs: 10},
        {gainDb: 3, ceilingDb: -6},
      ]) {
        const mix = await throughEffect(
          Component.limiter,
          params,
          [joined(new Float32Array(100), input)],
          {rateHz},
        );
        const {truePeakDb} = ffmpegLoudness(mix, rateHz);
        expect(truePeakDb).toBeLessThan(mix.values.ceilingDb + 0.2);
        expect(truePeakDb).toBeGreaterThan(mix.values.ceilingDb - 0.2);
      }
    },
  );

  test.each([
    ['noise', () => noise(3 * rateHz)],
    ['a bass note', () => joined(secondAt(-10, 50), secondAt(-14, 50))],
    [
      'a passage with a part below the gate',
      () =>
        joined(...[-12, -12, -45, -45, -20, -20].map(db => secondAt(db, 3000))),
    ],
  ])(
    "the master's loudness of %s is within 0.2 LU of ffmpeg's, and its true peak close",
    async (_, input) => {
      // At this tempo the bar outlasts the sound, so that both meters hear it end.
      const mix = await throughEffect(Component.eq, {}, [input()], {
        rateHz,
        tempo: 30,
      });
      const read = ffmpegLoudness(mix, rateHz);
      expect(Math.abs(mix.integratedLufs - read.integratedLufs)).toBeLessThan(
        0.2,
      );
      // The core looks at twice as many points between samples, so it may find a higher one.
      const overDb = gainToDb(mix.truePeak) - read.truePeakDb;
      expect(overDb).toBeGreaterThan(-0.2);
      expect(overDb).toBeLessThan(0.4);
    },
  );

  test('the loudness of an export that ends abruptly leaves out the silence after it', async () => {
    const bar = joined(secondAt(-12), secondAt(-12));
    const mix = await throughEffect(Component.limiter, {}, [bar], {rateHz});
    const read = ffmpegLoudness(mix, rateHz);
    expect(Math.abs(mix.integratedLufs - read.integratedLufs)).toBeLessThan(
      0.1,
    );
  });
});

test.each([
  [Component.compressor, {thresholdDb: -20, ratio: 2}, 10],
  [Component.limiter, {ceilingDb: -6}, 6],
])(
  '%s reports its gain reduction, down to rest, and then no more',
  (componentId, params, reductionDb) => {
    const rig = openLiveRig(
      songWithEffect(componentId, params, [sine(1000, 24000, {level: 1})]),
    );
    const reports = [];
    const stop = liveEngine.onReport('gainReduction', report =>
      reports.push(report),
    );
    liveEngine.send('play', {untilTick: 960});
    rig.render(3 * 48000);
    const count = reports.length;
    rig.render(48000);
    stop();
    expect(
      findLast(reports, ({inputDb}) => inputDb > -0.1).reductionDb,
    ).toBeCloseTo(reductionDb, 1);
    expect(Math.min(...map(reports, 'reductionDb'))).toBeGreaterThanOrEqual(0);
    expect(reports.at(-1).reductionDb).toBeLessThan(0.05);
    expect(reports).toHaveLength(count);
  },
);
