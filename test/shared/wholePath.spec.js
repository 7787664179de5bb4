import {execFileSync} from 'node:child_process';
import {expect, test} from '../e2e/support';

const SONG = '../shared/formats/midi/clementi.mid';

const decodeLeft = (file, rateHz) => {
  const options = [
    '-af',
    'pan=mono|c0=c0',
    '-ar',
    rateHz,
    '-t',
    8,
    '-f',
    'f32le',
    '-',
  ];
  const bytes = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', file, ...options],
    {maxBuffer: 1 << 26},
  );
  return new Float32Array(new Uint8Array(bytes).buffer);
};

/** From −1 to 1: how alike two recordings are, over some frames from where each first sounds. */
const likeness = (first, second, frames) => {
  const [a, b] = [first, second].map(samples => {
    const start = samples.findIndex(sample => Math.abs(sample) > 0.02);
    return samples.subarray(start, start + frames);
  });
  const dot = (x, y) => x.reduce((sum, sample, at) => sum + sample * y[at], 0);
  return dot(a, b) / Math.max(dot(a, a), dot(b, b));
};

test('a real song is imported, given a beat, mixed, reopened and exported as heard', async ({
  app,
  page,
  sound,
  touch,
}) => {
  await app.open();
  await app.importFiles(SONG);
  await app.button('Play').tap();
  await sound.expectSound();
  await app.button('Stop').tap();

  const step = name =>
    app.button(name).or(page.getByRole('button', {name: `${name},`}));
  await app.addTrack('drum');
  await app.goTo('Edit');
  await touch.tap(step('Kick, step 1'));
  await touch.tap(step('Snare, step 5'));

  await app.goTo('Mix');
  const faders = page.getByRole('slider', {name: /volume$/});
  const levels = () =>
    Promise.all(
      [0, 2].map(at => faders.nth(at).getAttribute('aria-valuetext')),
    );
  await touch.drag(faders.nth(0), {dx: 0, dy: 40});
  await touch.drag(faders.nth(2), {dx: 0, dy: 25});
  await expect(faders.nth(2)).toHaveAttribute('aria-valuetext', /^−/);
  const mixed = await levels();

  await app.button('Solo Drums').tap();
  await sound.expectSilence();
  await app.button('Play').tap();
  await sound.expectSound();
  await app.button('Solo Drums').tap();

  await page.reload();
  await app.goTo('Mix');
  expect(await levels()).toEqual(mixed);
  await sound.start();
  await app.button('Play').tap();
  const {left, rateHz} = await sound.stop(5);

  await app.more('Sync & Export');
  const wav = await app.download(() => app.button('Export and share').tap());
  expect(likeness(left, decodeLeft(wav, rateHz), 3 * rateHz)).toBeGreaterThan(
    0.95,
  );
});
