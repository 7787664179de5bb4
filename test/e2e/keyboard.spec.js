import {range} from 'lodash-es';
import {noteName} from '../../src/music/scales';
import {tapered, toneLevel} from '../support/spectrum';
import {expect, pointIn, test} from './support';

const WINDOW_FRAMES = 8192;

/** Those of the pitches that stand out in a recording's last moment. */
const pitchesIn = ({left, rateHz}, pitches) => {
  const moment = tapered(left.subarray(-WINDOW_FRAMES));
  const levels = pitches.map(pitch =>
    toneLevel(moment, 440 * 2 ** ((pitch - 69) / 12), rateHz),
  );
  const floor = Math.max(0.0005, Math.max(...levels) / 6);
  return pitches.filter((_, at) => levels[at] > floor);
};

const OCTAVE_5 = range(72, 84);

const expectPitches = (sound, pitches) =>
  expect
    .poll(async () => pitchesIn(await sound.record(0.25), OCTAVE_5), {
      intervals: [0],
    })
    .toEqual(pitches);

const frontOf = (app, name) => pointIn(app.button(name).first(), 0.5, 0.85);

test.beforeEach(async ({app, sound}) => {
  await app.newProject();
  await app.addTrack('instrument');
  await app.goTo('Play');
  await sound.expectSilence();
});

test('ten fingers give ten voices, and nothing that happens under them leaves a note on', async ({
  page,
  app,
  touch,
  sound,
}) => {
  const ten = range(72, 82);
  const places = [];
  for (const pitch of ten) {
    places.push(await frontOf(app, noteName(pitch)));
  }
  await touch.down(...places);
  await expectPitches(sound, ten);
  await touch.cancel();
  await sound.expectSilence();

  const arpeggiator = page.getByRole('switch', {name: 'Arpeggiator'});
  for (const control of [
    app.button('Decrease octave'),
    app.button('MPE'),
    arpeggiator,
    page.getByRole('radio', {name: 'Grid'}),
  ]) {
    await touch.down(places[0]);
    await sound.expectSound();
    await touch.tap(control);
    await touch.up();
    await sound.expectSilence();
  }
  await expect(arpeggiator).toBeChecked();

  await app.button('Sustain').tap();
  await touch.tap(places[0]);
  await touch.down(places[2]);
  await sound.expectSound();
  await touch.tap(page.getByRole('tab', {name: 'Mix'}));
  await sound.expectSilence();
});

test('a finger slides from key to key, the pedal keeps what it passed, and typing plays too', async ({
  page,
  app,
  touch,
  sound,
}) => {
  const [finger] = await touch.down(await frontOf(app, 'D5'));
  await touch.move([finger, await frontOf(app, 'G5')]);
  await expectPitches(sound, [79]);

  await touch.tap(app.button('Sustain'));
  await expect(app.button('Sustain')).toHaveAttribute('aria-pressed', 'true');
  await touch.move([finger, await frontOf(app, 'B5')]);
  await touch.up();
  await expectPitches(sound, [79, 81, 83]);
  await app.button('Sustain').tap();
  await sound.expectSilence();

  await app.button('Increase octave').tap();
  await app.button('Increase octave').tap();
  await page.keyboard.down('KeyW');
  await expectPitches(sound, [73]);
  await page.keyboard.up('KeyW');
  await sound.expectSilence();
});

test('two fingers on Glaze bend apart, live and from the recording', async ({
  page,
  app,
  touch,
  sound,
}) => {
  await app.button('MPE').tap();
  const [c, d, g, b] = await Promise.all(
    ['C5', 'D5', 'G5', 'B5'].map(name => frontOf(app, name)),
  );
  await app.button('Record').tap();
  await expect(page.getByRole('timer')).toHaveText(/\d\.[2-4]\.\d/);

  const [low, high] = await touch.down(d, g);
  await expectPitches(sound, [74, 79]);
  await touch.move([low, c], [high, b]);
  await expectPitches(sound, [72, 83]);
  await sound.record(1);
  await touch.up();
  await app.button('Stop').tap();
  await sound.expectSilence();

  await expect
    .poll(async () =>
      (await app.savedDocument()).notes
        .map(({pitch, mpe}) => [pitch, Math.round(mpe?.bend.at(-1))])
        .sort(),
    )
    .toEqual([
      [74, -2],
      [79, 4],
    ]);
  await app.button('Play').tap();
  await expectPitches(sound, [72, 83]);
});

test('a latched arpeggio plays on, is what gets recorded, and ends with the screen', async ({
  page,
  app,
  touch,
  sound,
}) => {
  await page.getByRole('button', {name: /^Arpeggiator settings/}).tap();
  const sheet = app.sheet('Arpeggiator');
  for (const name of ['Down', '1/8', '2 octaves']) {
    await sheet.getByRole('radio', {name, exact: true}).tap();
  }
  await sheet.getByRole('switch', {name: 'Latch'}).tap();
  await sheet.getByRole('switch', {name: 'Arpeggiator'}).tap();
  await app.button('Close').tap();

  await touch.down(await frontOf(app, 'D3'), await frontOf(app, 'A3'));
  await touch.up();
  await sound.expectSound();
  await app.button('Record').tap();
  await sound.record(4);
  await app.button('Stop').tap();

  await expect
    .poll(async () =>
      (await app.savedDocument()).notes.map(note => note.pitch).join(),
    )
    .toContain('69,62,57,50');
  const {notes} = await app.savedDocument();
  expect(notes.filter(note => note.startTick % 480 !== 0)).toEqual([]);
  await app.goTo('Arrange');
  await sound.expectSilence();
});

test('any sample becomes an instrument, in one undo step', async ({
  page,
  app,
  touch,
  sound,
}) => {
  await app.more('Play a sample');
  await page.getByRole('searchbox').fill('foundry cowbell');
  const row = app.button('Hear Cowbell, Foundry');
  await expect(row.locator('svg'), 'its icon and waveform').toHaveCount(2);
  await app.button('Use Cowbell, Foundry').tap();
  await expect
    .poll(() => app.savedDocument())
    .toMatchObject({
      tracks: [{instrumentRef: 'internal-keys'}],
      kits: [{name: 'Cowbell', pads: [{note: 60}]}],
    });

  await sound.start();
  await touch.down(await frontOf(app, 'G4'));
  expect((await sound.stop(0.5)).left.some(sample => sample > 0.02)).toBe(true);
  await touch.up();

  await app.button('Undo').tap();
  await expect(app.button('MPE')).toBeVisible();
});
