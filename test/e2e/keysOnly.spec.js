import {expect, test} from './support';

const MOST_TAB_STOPS = 120;

test('a beat is made and mixed by accessible names and a keyboard alone', async ({
  page,
  app,
  sound,
}) => {
  const {keyboard} = page;
  const role = (kind, name) => page.getByRole(kind, {name, exact: true});
  /** Reaches a control with the Tab key, so that one left out of the order fails. */
  const use = async (control, ...keys) => {
    const element = await control.elementHandle();
    const isReached = () => element.evaluate(it => it.matches(':focus'));
    for (let tabs = 0; tabs < MOST_TAB_STOPS && !(await isReached()); tabs++) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    for (const key of keys) {
      await keyboard.press(key);
    }
  };

  await app.open();
  await use(app.button('New'), 'Enter');
  await use(app.button('Add track'), 'Enter');
  await use(role('button', /^Drum track/), 'Enter');
  await expect(role('button', /^Drums track/)).toBeVisible();
  await use(role('tab', 'Edit'), 'Enter');
  await use(app.button('Kick, step 1'), 'Enter', 'ArrowRight', 'ArrowDown');
  await use(app.button('Snare, step 2'), 'Enter', 'Space');
  await sound.expectSound();
  await keyboard.press('Shift+Space');

  await use(role('tab', 'Mix'), 'Enter');
  await use(role('slider', 'Drums pan'), 'ArrowRight');
  await use(role('slider', 'Drums volume'), 'ArrowDown');
  await use(role('button', /^Drums effects/), 'Enter');
  await use(page.getByPlaceholder('Name or maker'), ...'Reverb');
  await use(role('button', /^Reverb, /), 'Enter');

  await test.step('Space and undo work in a device’s sheet', async () => {
    const sheet = app.sheet('Reverb');
    const mix = sheet.getByRole('slider', {name: 'Mix'});
    const before = await mix.getAttribute('aria-valuetext');
    await use(mix, 'ArrowDown');
    await expect(mix).not.toHaveAttribute('aria-valuetext', before);
    await keyboard.press('Control+z');
    await expect(mix).toHaveAttribute('aria-valuetext', before);
    await keyboard.press('Space');
    await expect(app.button('Pause', sheet)).toBeVisible();
  });

  await expect(async () => {
    const {notes, tracks, pluginSlots} = await app.savedDocument();
    const [{id, pan, volumeDb}] = tracks;
    expect(notes).toHaveLength(2);
    expect(pan).toBeGreaterThan(0);
    expect(volumeDb).toBeLessThan(0);
    expect(pluginSlots.filter(({trackId}) => trackId === id)).toHaveLength(2);
  }).toPass({timeout: 30000});
});
