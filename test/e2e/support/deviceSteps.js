import {expect} from '@playwright/test';

/** Steps in the Plug-in Browser and the device sheet. */
export const createDeviceSteps = (page, app) => {
  const sheet = name => page.getByRole('dialog', {name, exact: true});
  /** Gives a device's sheet once it has slid all the way in. */
  const opened = async name => {
    await expect(sheet(name).getByRole('toolbar')).toBeInViewport({ratio: 1});
    return sheet(name);
  };
  return {
    opened,
    /** Loads a device from the open browser, and gives its sheet. */
    pick: async name => {
      await page.getByPlaceholder('Name or maker').fill(name);
      await page.getByRole('dialog').getByText(name, {exact: true}).tap();
      return opened(name);
    },
    close: async name => {
      await app.button('Close', sheet(name)).tap();
      await expect(sheet(name)).toBeHidden();
    },
    /** Chooses from the menu of the device whose sheet is open. */
    menu: async (name, label) => {
      await app.button(`More for ${name}`).tap();
      await app.button(label, sheet(name)).tap();
    },
    expectReading: (name, text) =>
      expect(page.getByRole('slider', {name, exact: true})).toHaveAttribute(
        'aria-valuetext',
        text,
      ),
  };
};
