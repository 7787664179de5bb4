import {onsetsIn} from '../support/onsets';
import {expect} from './support';
import {test} from './support/arranger';

const BAR_SECONDS = 2;

const slotsOf =
  page =>
  (state, name = '.*') =>
    page.getByRole('button', {name: new RegExp(`^${name}, .*, ${state}$`)});

test('Acceptance check 11: a slot tapped mid-bar starts at the next bar', async ({
  page,
  app,
  touch,
  sound,
}) => {
  const slots = slotsOf(page);
  await app.newProject();
  await app.addTrack('drum');
  await app.goTo('Edit');
  await touch.tap(app.button('Rim, step 1'));

  await app.goTo('Perform');
  await app.button('Edit slots').tap();
  await touch.tap(app.button('New pattern on Drums, slot 2'));
  await app.button('Edit notes').tap();
  await touch.tap(app.button('Rim, step 1'));
  await touch.tap(app.button('Rim, step 3'));
  await app.goTo('Perform');
  await app.button('Edit slots').tap();

  await sound.start();
  await app.button('Play').tap();
  await expect(page.getByRole('timer')).toHaveText(/^\d+\.[23]\./);
  await touch.tap(slots('ready', 'Beat 2'));
  await expect(slots('playing', 'Beat 2')).toBeVisible();
  const {left, rateHz} = await sound.stop(BAR_SECONDS + 0.5);

  // Both patterns strike on the bar line, and only the launched one an eighth of a bar later.
  const onsets = onsetsIn(left);
  const eighths = onsets.map(
    frame => (8 * (frame - onsets[0])) / (BAR_SECONDS * rateHz),
  );
  eighths.forEach(at => expect(at).toBeCloseTo(Math.round(at), 2));
  expect(eighths.map(at => Math.round(at) % 8).join('')).toMatch(
    /^0+(01){2,}0?$/,
  );
});

test('four fingers launch four tracks, and Record writes the performance into the song', async ({
  arranger,
  page,
  app,
  touch,
}) => {
  const slots = slotsOf(page);
  const {clips, startWith} = arranger;
  await startWith('instrument', 'instrument', 'instrument', 'instrument');
  await app.goTo('Perform');

  await touch.down(...(await slots('ready').all()));
  await expect(slots('playing')).toHaveCount(4);
  await touch.up();
  await slots('playing').last().press('Enter');
  await expect(slots('playing')).toHaveCount(3);
  await app.button('Stop all').tap();
  await expect(slots('ready')).toHaveCount(4);
  await app.button('Stop').tap();

  await app.button('Edit slots').tap();
  await touch.tap(slots('ready').first());
  await app.button('Duplicate').tap();
  await touch.drag(
    slots('ready', 'Part 2'),
    app.button('New pattern on Synth, slot 3'),
  );
  await touch.drag(
    slots('ready', 'Part 2'),
    app.button('New pattern on Synth 2, slot 3'),
  );
  await app.button('Edit slots').tap();

  await app.button('Record').tap();
  await touch.tap(app.button('Launch column 3'));
  await expect(slots('playing', 'Part 2')).toHaveCount(2);
  await app.button('Back to song').tap();
  await expect(app.button('Back to song')).toBeDisabled();
  await app.button('Stop').tap();

  await app.goTo('Arrange');
  await app.button('Zoom to fit').tap();
  await expect(clips('Synth( 2)?').filter({hasText: 'Part 2'})).toHaveCount(2);
  await app.button('Undo').tap();
  await expect(clips('Synth')).toHaveAccessibleName(/^Part 1.*bars 1–4$/);
});
