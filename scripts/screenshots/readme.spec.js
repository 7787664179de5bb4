/** Remakes the README's pictures from the built app: `npx playwright test -c scripts/screenshots`. */
import {execFileSync} from 'node:child_process';
import {expect, pointIn, SIZES} from '../../test/e2e/support';
import {BAR_PX} from '../../test/e2e/support/arranger';
import {test} from '../../test/e2e/support/tour';
import {arrival, places} from '../../test/e2e/support/tour/demoLegs';

const PHONE_STOPS = ['arranger', 'step grid', 'pads', 'mixer'];
/** Where every track of the demo plays. */
const BARS_BEFORE_DROP = 28;
/** 256 colours make a picture much smaller. */
const TO_PALETTE = 'split[a][b];[a]palettegen[p];[b][p]paletteuse';

const expectNoHint = page => expect(page.getByRole('note')).toHaveCount(0);

const clipAtTheDrop = (page, name) =>
  page.getByRole('button', {name: new RegExp(`^${name}, .* bars (29|30)`)});

const goToTheDrop = async ({page, app, touch}, barsBefore) => {
  await page.getByRole('group', {name: 'Clips', exact: true}).hover();
  const barPx = BAR_PX * (await page.evaluate(() => window.devicePixelRatio));
  await page.mouse.wheel((BARS_BEFORE_DROP - barsBefore) * barPx, 0);
  await page.mouse.move(0, 0);
  for (const choice of ['Loop this section', 'Go to this section']) {
    await touch.tap(app.button('Marker Drop'));
    await app.button(choice).tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
};

const playABar = async ({page, app}) => {
  await expectNoHint(page);
  await app.button('Play').tap();
  await expect(page.getByRole('timer')).not.toHaveText(/^29\./);
};

/** Draws the screenshots side by side, as devices. */
const savePicture = async (page, name, shots) => {
  const {width, height} = page.viewportSize();
  const screens = shots.map(
    shot =>
      `<img src="data:image/png;base64,${shot.toString('base64')}" width="${width}" height="${height}"
        style="border:6px solid #2A2A2A;border-radius:28px">`,
  );
  await page.goto('about:blank');
  await page.setContent(
    `<main style="display:inline-flex;gap:20px">${screens.join('')}</main>`,
  );
  const input = await page.getByRole('main').screenshot({omitBackground: true});
  const file = `docs/images/${name}.png`;
  const args = ['-v', 'error', '-y', '-i', '-', '-vf', TO_PALETTE, file];
  execFileSync('ffmpeg', args, {input});
};

test('phones', async ({page, app, touch, tour}) => {
  const shots = [];
  await tour([arrival, places], async name => {
    if (name === 'arranger') {
      await goToTheDrop({page, app, touch}, 1);
      await playABar({page, app});
    }
    if (name === 'pads') {
      await expect(
        app.button('Pad 16, Snap').locator('path').first(),
      ).toBeVisible();
    }
    if (PHONE_STOPS.includes(name)) {
      await expectNoHint(page);
      shots.push(await page.screenshot());
    }
    if (name === 'arranger') {
      await clipAtTheDrop(page, 'Open').press('Enter');
    }
  });
  await savePicture(page, 'phones', shots);
});

test.describe(() => {
  test.use({viewport: SIZES.tablet});

  test('tablet', async ({page, app, touch, tour}) => {
    await tour([arrival], () => {});
    await goToTheDrop({page, app, touch}, 4);
    await touch.tap(await pointIn(clipAtTheDrop(page, 'Chords'), 0.2));
    await expect(app.button('Draw')).toBeVisible();
    await playABar({page, app});
    await savePicture(page, 'tablet', [await page.screenshot()]);
  });
});
