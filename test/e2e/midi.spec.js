import {range} from 'lodash-es';
import {gainToDb} from '../../src/music/params/decibels';
import {toneIn} from '../support/signals';
import {test as base, expect} from './support';
import {createDeviceSteps} from './support/deviceSteps';
import {scriptMidi} from './support/midi';

const KEYS = 'Stage Keys';
const SYNTH = 'Rack Synth';
const A2 = {pitch: 45, hz: 110};

/** A new song with one Glaze track, and gear that the app has been allowed to use. */
const test = base.extend({
  midi: async ({page, app, touch, sound}, provide) => {
    const midi = await scriptMidi(page, {[KEYS]: 'input', [SYNTH]: 'output'});
    await app.newProject();
    await app.addTrack('instrument');
    await app.goTo('Mix');
    await app.more('MIDI Settings');
    await app.button('Allow').tap();
    await expect(page.getByText('1 input · 1 output')).toBeVisible();
    await sound.expectSilence();

    /** While MIDI Learn is on, gives a control to a knob of the keyboard. */
    const learn = async (controlName, cc) => {
      const control = app.button(`Learn ${controlName}`);
      await touch.tap(control);
      await expect(control).toHaveAttribute('aria-pressed', 'true');
      await midi.play(KEYS, [0xb0, cc, 64]);
      await expect(control).toHaveText(`CC ${cc}`);
    };
    await provide({...midi, learn});
  },
});

test('Acceptance check 9: a learned CC 74 moves the filter', async ({
  page,
  app,
  sound,
  midi,
}) => {
  await app.button('Start MIDI Learn').tap();
  await app.button('Synth settings').tap();
  await app.button('Open Glaze').tap();
  await page.getByRole('tab', {name: 'Filter', exact: true}).tap();
  await midi.learn('Cutoff', 74);

  /** The strongest of the 20th to 30th harmonics, against the strongest of the first three. */
  const brightnessDb = async () => {
    const {left, rateHz} = await sound.record(0.2);
    const strongest = harmonics =>
      Math.max(
        ...harmonics.map(
          harmonic =>
            toneIn(left.subarray(-4800), harmonic * A2.hz, rateHz).level,
        ),
      );
    return gainToDb(strongest(range(20, 31)) / strongest([1, 2, 3]));
  };
  await midi.play(KEYS, [0x90, A2.pitch, 100]);
  await sound.expectSound();
  await midi.play(KEYS, [0xb0, 74, 40]);
  await expect.poll(brightnessDb).toBeLessThan(-50);
  await midi.play(KEYS, [0xb0, 74, 127]);
  await expect.poll(brightnessDb).toBeGreaterThan(-33);
  await createDeviceSteps(page, app).expectReading('Cutoff', /^20(\.0+)? kHz$/);
});

test('a routed channel plays outside gear, and the browser says why it has no sync', async ({
  page,
  app,
  midi,
}) => {
  const {pick, close, menu} = createDeviceSteps(page, app);
  await app.button(`Route ${KEYS}`).tap();
  await app.button('Channel 2: Selected track').tap();
  await page.getByRole('radio', {name: 'Ignored'}).tap();
  await close(KEYS);
  await app.button('Back').tap();

  await app.button('Synth settings').tap();
  await app.button('Open Glaze').tap();
  await menu('Glaze', 'Replace');
  await pick('MIDI Out');
  await page.getByRole('radio', {name: SYNTH}).tap();
  await app.button('Increase Channel').tap();
  await midi.play(KEYS, [0x91, 50, 100]);
  await midi.play(KEYS, [0x90, 60, 100]);
  await expect.poll(midi.sent).toContainEqual([0x91, 60, 100]);
  expect(await midi.sent()).not.toContainEqual([0x91, 50, 100]);

  await close('MIDI Out');
  await app.more('Sync & Export');
  await expect(page.getByText('Sync: no peers', {exact: true})).toBeVisible();
  await expect(page.getByText(/^A browser cannot join/)).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Tempo sync'})).toBeDisabled();
});

test('a held note ends when its keyboard is unplugged, and a learned fader waits for it', async ({
  page,
  app,
  sound,
  midi,
}) => {
  const volumeDb = async () => (await app.savedDocument()).tracks[0]?.volumeDb;
  await app.button('Start MIDI Learn').tap();
  await midi.learn('Synth volume', 7);
  await midi.learn('Synth · Solo', 20);
  await app.button('Done learning').tap();
  await midi.play(KEYS, [0xb0, 20, 127]);
  await expect(app.button('Solo Synth')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await app.more('MIDI Settings');

  await midi.play(KEYS, [0x90, A2.pitch, 100]);
  await sound.expectSound();
  await midi.play(KEYS, [0xb0, 7, 127]);
  await midi.unplug(KEYS);
  await sound.expectSilence();
  await expect(page.getByText(`${KEYS} is disconnected`)).toHaveCount(2);
  await expect.poll(volumeDb).toBe(6);

  await midi.plugIn(KEYS);
  await expect(
    page.getByText(`CC 7 · Channel 1 · ${KEYS}`, {exact: true}),
  ).toBeVisible();
  await midi.play(KEYS, [0x90, A2.pitch, 100]);
  await sound.expectSound();
  await app.button('Panic').tap();
  await sound.expectSilence();
  expect(await midi.sent()).toContainEqual([0xbf, 123, 0]);

  await page.reload();
  await app.goTo('Mix');
  await sound.expectSilence();
  await midi.play(KEYS, [0x90, A2.pitch, 100]);
  await sound.expectSound();
  await midi.play(KEYS, [0xb0, 7, 0]);
  await sound.expectSilence();
});

test('3,000 controller messages a second for a minute leave the screen working', async ({
  page,
  app,
  sound,
  midi,
}) => {
  test.slow();
  const pan = page.getByRole('slider', {name: 'Synth pan'});
  await app.button('Start MIDI Learn').tap();
  await midi.learn('Synth pan', 10);
  await app.button('Done learning').tap();

  // It lasts until the screen has been tried, however slow the machine.
  const flood = page.evaluate(async name => {
    const {midiGear} = window;
    const startMs = performance.now();
    for (
      let sent = 0;
      sent < 180000 || !midiGear.mayRest || sent % 600 !== 0;
      sent++
    ) {
      while (sent > 3 * (performance.now() - startMs)) {
        await new Promise(resolve => setTimeout(resolve));
      }
      midiGear.play(name, [0xb0, sent % 2 ? 10 : 1, sent % 60]);
      if (sent % 300 === 0) {
        midiGear.play(name, [
          sent % 600 ? 0x80 : 0x90,
          40 + (Math.floor(sent / 600) % 60),
          100,
        ]);
      }
    }
  }, KEYS);
  await sound.expectSound();
  await app.more('MIDI Settings');
  await app.button(`Send clock to ${SYNTH}`).tap();
  await expect.poll(midi.sent).toContainEqual([0xf8]);
  await app.button('Back').tap();
  await expect(pan).not.toHaveAttribute('aria-valuetext', 'C');
  await page.evaluate(() => (window.midiGear.mayRest = true));
  await flood;

  await sound.record(1);
  await sound.expectSilence();
  // The turn is one step, unless a stall of the page let the knob rest.
  for (let steps = 0; steps < 10; steps++) {
    if ((await pan.getAttribute('aria-valuetext')) !== 'C') {
      await app.button('Undo').tap();
    }
  }
  await expect(pan).toHaveAttribute('aria-valuetext', 'C');
});
