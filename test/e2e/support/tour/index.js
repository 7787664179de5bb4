import {expect} from '@playwright/test';
import {test as base} from '../withPlugins';

/** The steps of a tour. `visit(name)` is called at each stop, once that is on show. */
const createTour = (fixtures, visit) => {
  const {page, app, touch} = fixtures;
  const named = name => page.getByRole('button', {name}).first();
  const dialog = page.getByRole('dialog');

  const stop = async (name, shown) => {
    await expect(shown).toBeInViewport();
    await visit(name);
  };
  const closeSheet = async () => {
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  };

  return {
    ...fixtures,
    named,
    dialog,
    stop,
    closeSheet,
    /** Stops at the sheet that a tap on `opener` brings up, and closes it. */
    stopAtSheet: async (name, opener) => {
      await touch.tap(opener);
      await stop(name, app.button('Close', dialog));
      await closeSheet();
    },
    chooseTrack: async name => {
      await named(/, choose a track$/).tap();
      await dialog.getByText(name, {exact: true}).tap();
      await expect(dialog).toBeHidden();
    },
  };
};

/** The usual `test`, with `tour(legs, visit)`. Each leg starts where the one before it ends. */
export const test = base.extend({
  permissions: ['microphone'],
  expectedErrors: /Trouble crashed/,
  tour: ({page, app, touch}, provide) =>
    provide(async (legs, visit) => {
      await app.open();
      for (const leg of legs) {
        await leg(createTour({page, app, touch}, visit));
      }
    }),
});
