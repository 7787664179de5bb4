import {omit} from 'lodash-es';
import {readDocument} from '../../src/formats/project/read';
import {atOnce} from '../../src/utils/inSteps';
import {SIZES, expect, test} from './support';
import {createRestlessHands} from './support/restlessHands';

const SEED = Number(process.env.KILNBEAT_SEED ?? 1);
const SCREENS = ['Arrange', 'Edit', 'Play', 'Mix', 'Perform'];
const SIZE_TURNS = ['phone', 'tablet', 'smallPhone', 'sideways', 'phone'];
/** Each makes a thousand touches, and takes over a minute. */
const VISITS = Number(process.env.KILNBEAT_TOUCHES ?? 1000) / 1000;
const FLURRIES = 10;
const TOUCHES = 4;

/** What a slip in the code looks like once it is in a label or a toast. */
const GARBLED =
  /NaN|undefined|\bnull\b|Infinity|\[object|is not (a function|iterable|defined)|Cannot (read|destructure)/;

/** The project that was changed last, or a demo if the touches have deleted them all. */
const songRow = page =>
  page.getByRole('button', {name: /\d BPM|^Demo song/}).first();

/** Closes whatever is open, until the dock can be used. */
const returnTo = (screen, {page, app}) =>
  expect(async () => {
    const tab = page.getByRole('tab', {name: screen, exact: true});
    if ((await page.getByRole('dialog').count()) > 0) {
      await page.keyboard.press('Escape');
    } else if (await app.button('New').isVisible()) {
      await songRow(page).press('Enter', {timeout: 5000});
    } else if (!(await tab.isVisible())) {
      await app.button('Back').press('Enter', {timeout: 5000});
    }
    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(await tab.isVisible()).toBe(true);
    await tab.tap({timeout: 5000});
  }).toPass({intervals: [50], timeout: 90000});

const closeProject = async ({page, app}) => {
  await returnTo('Arrange', {page, app});
  await app.button('Back').press('Enter');
  // The touches may have turned autosave off.
  const save = app.button('Save and close');
  await expect(save.or(app.button('New'))).toBeVisible();
  if (await save.isVisible()) {
    await save.tap();
  }
  await expect(app.button('New')).toBeVisible();
  return app.savedDocument();
};

test.use({permissions: ['microphone']});

test('random touches while playing leave no error, no hanging note, and a project that reopens the same', async ({
  page,
  app,
  sound,
}) => {
  test.setTimeout(30 * 60000);
  page.on('filechooser', chooser => chooser.setFiles([]));
  const hands = await createRestlessHands(page, SEED);
  await app.open();
  await page
    .getByRole('button', {name: /^Demo song/})
    .nth(SEED % 3)
    .tap();
  await app.button('Play').tap();
  await sound.expectSound();

  for (const size of SIZE_TURNS) {
    await page.setViewportSize(SIZES[size]);
    for (const screen of Array(VISITS).fill(SCREENS).flat()) {
      await returnTo(screen, {page, app});
      const saved = JSON.stringify(await app.savedDocument());
      expect(() => atOnce(readDocument(saved))).not.toThrow();
      if (await app.button('Play').isVisible()) {
        await app.button('Play').or(app.button('Pause')).press('Enter');
      }
      for (let flurry = 0; flurry < FLURRIES; flurry++) {
        await hands.flurry(TOUCHES);
        expect(await page.evaluate(() => document.body.innerText)).not.toMatch(
          GARBLED,
        );
      }
      await hands.letGo();
    }
  }

  await returnTo('Mix', {page, app});
  await app.button('Stop').tap();
  // An echo may have been turned right up, but unlike a hanging note it ends.
  await expect
    .poll(() => sound.peak(2), {timeout: 300000})
    .toBeLessThan(0.0005);

  const closed = await closeProject({page, app});
  await app.open();
  await returnTo('Arrange', {page, app});
  // Two edits that cancel out make the app write what it has read.
  await app.button('Loop').tap();
  await app.button('Loop').tap();
  const reopened = await closeProject({page, app});
  const lasting = saved =>
    omit(saved, 'project.modifiedAt', 'samples', 'audioFiles');
  expect(lasting(reopened)).toEqual(lasting(closed));
});
