import {onsetsIn} from '../support/onsets';
import {songOf} from '../support/patterns';
import {peakOf} from '../support/signals';
import {notesAt} from '../support/songs';
import {expect} from './support';
import {test} from './support/editor';
import {openSong} from './support/openSong';

const TICKS_PER_SECOND = 1920;

/** Plays into bar 3, and gives each sound's tick from the first, with its peak. */
const playTwoBars = async ({page, app, sound}) => {
  await sound.expectSilence();
  await sound.start();
  await app.button('Play').tap();
  await expect(page.getByRole('timer')).not.toHaveText('1.1.1');
  const {left, rateHz} = await sound.stop(4.3);
  const frames = onsetsIn(left);
  return {
    ticks: frames.map(frame =>
      Math.round(((frame - frames[0]) / rateHz) * TICKS_PER_SECOND),
    ),
    peaks: frames.map(frame => peakOf(left.subarray(frame, frame + 1000))),
  };
};

test('Acceptance check 2: four tapped steps on a new drum track loop each bar', async ({
  page,
  app,
  touch,
  sound,
  editor,
}) => {
  await app.newProject();
  await app.addTrack('drum');
  await touch.tap(page.getByRole('button', {name: /^Beat 1, clip/}));
  for (const step of [1, 4, 7]) {
    await touch.tap(editor.step('Rim', step));
  }
  await editor.showPage(2);
  await touch.tap(editor.step('Rim', 13));

  const {ticks} = await playTwoBars({page, app, sound});
  expect(ticks.slice(0, 9)).toEqual([
    0, 720, 1440, 2880, 3840, 4560, 5280, 6720, 7680,
  ]);
});

test('Acceptance check 3: quantizing to 1/16 moves a note from tick 500 to 480', async ({
  page,
  app,
  editor,
}) => {
  await openSong({page, app}, songOf(notesAt([500])));
  await app.goTo('Edit');
  await app.button('Quantize').tap();
  const sheet = app.sheet('Quantize');
  await expect(
    sheet.getByRole('radio', {name: '1/16', exact: true}),
  ).toBeChecked();
  await expect(sheet.getByRole('slider', {name: 'Strength'})).toHaveAttribute(
    'aria-valuetext',
    '100%',
  );
  await app.button('Quantize all notes').tap();
  await editor.expectSaved([{startTick: 480}]);
});

test('Acceptance check 4: Undo takes an added note away, and Redo returns it', async ({
  app,
  touch,
  editor,
}) => {
  await editor.openNew('instrument');
  await touch.tap(await editor.spot('E4', 4.5));
  await editor.expectNoteCount(1);
  await app.button('Undo').tap();
  await editor.expectNoteCount(0);
  await app.button('Redo').tap();
  await editor.expectNoteCount(1);
  await editor.expectSaved([{startTick: 960, pitch: 64, durationTicks: 240}]);
});

test('Acceptance check 5: 7/8 shows seven eighth steps, and the metronome accents the first', async ({
  page,
  app,
  sound,
  editor,
}) => {
  await editor.openNew('drum');
  await app.button('Tempo and time signature').tap();
  await page.getByRole('radio', {name: '7/8'}).tap();
  await app.button('Close').tap();
  await expect(editor.steps.getByRole('button', {name: /^Kick,/})).toHaveCount(
    7,
  );
  await expect(app.button('Grid 1/8')).toBeVisible();
  await expect(page.getByRole('radiogroup', {name: 'Pages'})).toBeHidden();

  await app.button('Metronome').tap();
  const {ticks, peaks} = await playTwoBars({page, app, sound});
  const beats = [...Array(15).keys()];
  expect(ticks.slice(0, 15)).toEqual(beats.map(beat => beat * 480));
  expect(beats.filter(beat => peaks[beat] > peaks[1] * 1.3)).toEqual([
    0, 7, 14,
  ]);
});
