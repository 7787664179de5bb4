import {onsetsIn} from '../support/onsets';
import {peakOf} from '../support/signals';
import {expect, pointIn, test} from './support';

test.beforeEach(async ({app, sound}) => {
  await app.newProject();
  await app.addTrack('drum');
  await app.goTo('Play');
  await sound.expectSilence();
});

const lightOf = pad => pad.locator('xpath=following-sibling::*');

test('a pad is softer at its rim, lights under a finger, and repeats in time', async ({
  page,
  app,
  touch,
  sound,
}) => {
  const clave = app.button('Pad 14, Clave');
  const peakAt = async xShare => {
    await sound.start();
    await touch.tap(await pointIn(clave, xShare));
    return peakOf((await sound.stop(0.6)).left);
  };
  await expect.poll(() => peakAt(0.5)).toBeGreaterThan(0.05);
  expect(await peakAt(0.04)).toBeLessThan((await peakAt(0.5)) / 2);
  await app.button('More').tap();
  await page.getByRole('switch', {name: 'Fixed velocity'}).tap();
  expect(await peakAt(0.04)).toBeCloseTo(await peakAt(0.5), 3);

  await app.button('Repeat rate 1/16').tap();
  await page.getByRole('radio', {name: '1/4T'}).tap();
  await sound.start();
  await touch.down(clave);
  await expect(lightOf(clave)).toHaveCSS('opacity', '1');
  const {left, rateHz} = await sound.stop(2);
  const onsets = onsetsIn(left);
  expect(onsets.length).toBeGreaterThan(4);
  onsets.forEach((frame, at) =>
    expect(Math.abs(frame - onsets[0] - (at * rateHz) / 3)).toBeLessThanOrEqual(
      1,
    ),
  );

  await touch.tap(app.button('Edit kit'));
  await sound.expectSilence();
  await touch.up();
  await app.button('Back').tap();
  await expect(lightOf(clave)).toHaveCSS('opacity', '0');
  expect(await peakAt(0.5)).toBeGreaterThan(0.05);
});

test('the XY pad moves any two parameters in one undo step, and is recorded with the beat', async ({
  page,
  app,
  touch,
}) => {
  const field = page.getByRole('group', {name: 'XY pad'});
  const sweep = async () =>
    touch.drag(await pointIn(field, 0.9, 0.5), await pointIn(field, 0.5, 0.4));
  const snare = app.button('Pad 2, Snare');
  const knob = name => page.getByRole('slider', {name});

  await touch.tap(snare);
  await expect(snare).toHaveAttribute('aria-pressed', 'true');
  await sweep();
  await expect(knob('Filter')).toHaveAttribute('aria-valuenow', '50');
  await expect(knob('Reverb')).toHaveAttribute('aria-valuenow', /^6\d$/);
  await app.button('Undo').tap();
  await expect(knob('Filter')).toHaveAttribute('aria-valuenow', '100');
  await expect(knob('Reverb')).toHaveAttribute('aria-valuenow', '0');

  await app.button("Choose the XY pad's parameters").tap();
  await app.button('Y axis').tap();
  await app.button('Mixer Pan').tap();
  await app.button('Repeat').tap();
  await app.button('Record').tap();
  await expect(page.getByRole('timer')).toHaveText(/\d\.[2-4]\.\d/);
  await touch.down(snare);
  await sweep();
  await touch.up();
  await app.button('Stop').tap();
  await expect
    .poll(async () =>
      (await app.savedDocument()).automationLanes
        .map(lane => lane.target.paramId)
        .sort(),
    )
    .toEqual(['pad:38:filterHz', 'pan']);

  await expect(lightOf(snare)).toHaveCSS('opacity', '0');
  await app.button('Play').tap();
  await page.waitForFunction(
    light => getComputedStyle(light).opacity > 0,
    await lightOf(snare).elementHandle(),
  );
});
