import {expect} from '@playwright/test';
import {buildSong, notesAt} from '../../../support/songs';
import {createDeviceSteps} from '../deviceSteps';
import {openSong} from '../openSong';

const LONG_NAME = 'Keys from the back room at half past three';

export const emptySong = async ({page, app, stop, stopAtSheet}) => {
  await app.newProject();
  for (const name of ['Edit', 'Play', 'Mix', 'Perform', 'Arrange']) {
    await app.goTo(name);
    await stop(`empty ${name}`, page.getByRole('tab', {name, selected: true}));
  }
  await stopAtSheet('add a track', app.button('Add track'));
};

/** A plug-in with no interface crashes and is reloaded, and its track is frozen and goes stale. */
export const troubles = async tour => {
  const {page, app, named, dialog, stop, closeSheet} = tour;
  const openSettings = async () => {
    await app.goTo('Mix');
    await app.button(`${LONG_NAME} settings`).tap();
  };
  const tracks = [{name: LONG_NAME, notes: notesAt([0, 1920])}];
  await openSong(tour, buildSong({name: LONG_NAME, tracks}));
  await openSettings();
  await app.button('Add effect').tap();
  await createDeviceSteps(page, app).pick('Trouble');
  const fault = page.getByRole('slider', {name: 'Fault'});
  await stop('plug-in with no interface', fault);

  await fault.press('Enter');
  await dialog.getByText('Crash', {exact: true}).tap();
  await stop('crashed plug-in', app.button('Reload', dialog));
  await closeSheet();
  await app.button('Reload Trouble').scrollIntoViewIfNeeded();
  await stop('crashed plug-in’s row', app.button('Reload Trouble'));
  // A slow machine may hear of the crash so late that its cause counts as a good value.
  await app.button('Undo').tap();
  await app.button('Reload Trouble').tap();
  await expect(page.getByRole('switch', {name: 'Trouble on'})).toBeChecked();

  await app.button('Freeze').tap();
  await expect(app.button('Unfreeze')).toBeVisible({timeout: 0});
  // With its plug-in at hand, the track would simply be rendered again.
  await page.route('**/plugins/', route => route.fulfill({json: []}));
  await page.reload();
  await openSettings();
  await named(/^Tempo and time signature/).tap();
  await app.button('Faster').tap();
  await closeSheet();
  await app.button('Unfreeze').scrollIntoViewIfNeeded();
  await stop('stale frozen track', page.getByText('Frozen, out of date'));
};

/** The microphone makes a sample, and then several takes in a loop. */
export const recording = async tour => {
  const {page, app, named, stop, stopAtSheet} = tour;
  await app.goTo('Arrange');
  await app.addTrack('audio');
  await app.button('Record').tap();
  for (const beats of [/^1\.[34]/, /^1\.[12]/, /^1\.[34]/, /^1\.[12]/]) {
    await expect
      .poll(() => page.getByRole('timer').textContent(), {intervals: [100]})
      .toMatch(beats);
  }
  await app.button('Stop').tap();
  await stopAtSheet('takes', named(/, clip on Audio/));

  await app.more('Record a sample');
  await app.button('Record').tap();
  const elapsed = page.getByRole('timer', {name: 'Elapsed time'});
  await expect(elapsed).not.toHaveText(/^0:0[01]/);
  await stop('recorder', elapsed);
  await app.button('Stop recording').tap();
  await page.getByRole('radio', {name: 'Equal'}).tap();
  await stop('slicer', app.button('Send to a new kit'));
};
