import {expect} from '@playwright/test';

const DRAG_STEPS = 8;
const REST_MS = 120;

/** A point in a locator's box, by shares of its width and height, once the box has come to rest. */
export const pointIn = async (locator, xShare = 0.5, yShare = 0.5) => {
  await expect(async () => {
    await locator.scrollIntoViewIfNeeded();
    await expect(locator).toBeInViewport({timeout: 500});
  }).toPass({timeout: 30000});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width * xShare, y: y + height * yShare};
};

const pointOf = place => ('x' in place ? place : pointIn(place));

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** Real touches, as a screen sends them. A place is a locator or `{x, y}`. */
export const createTouch = async page => {
  const devtools = await page.context().newCDPSession(page);
  const held = new Set();
  let lastId = 0;

  const send = (type, fingers = held) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [...fingers],
    });

  /** Puts fingers down at the same moment, and gives them. */
  const down = async (...places) => {
    const fingers = [];
    for (const place of places) {
      fingers.push({...(await pointOf(place)), id: ++lastId});
    }
    fingers.forEach(finger => held.add(finger));
    await send('touchStart');
    return fingers;
  };

  /** Slides fingers together. Each move is `[finger, place]` or `[finger, {dx, dy}]`. */
  const move = async (...moves) => {
    const paths = [];
    for (const [finger, aim] of moves) {
      const {dx = 0, dy = 0} = aim;
      const to =
        'dx' in aim || 'dy' in aim
          ? {x: finger.x + dx, y: finger.y + dy}
          : await pointOf(aim);
      paths.push({finger, from: {...finger}, to});
    }
    for (let step = 1; step <= DRAG_STEPS; step++) {
      paths.forEach(({finger, from, to}) =>
        Object.assign(finger, between(from, to, step / DRAG_STEPS)),
      );
      await send('touchMove');
    }
  };

  /** Lifts the given fingers, or all of them. */
  const up = async (...fingers) => {
    const lifted = fingers.length > 0 ? fingers : [...held];
    lifted.forEach(finger => held.delete(finger));
    await send('touchEnd', lifted);
  };

  return {
    down,
    move,
    up,
    cancel: async () => {
      held.clear();
      await send('touchCancel');
    },
    tap: async place => {
      const finger = {...(await pointOf(place)), id: ++lastId};
      // Sent back to back, so that a slow machine cannot stretch a tap into a long press.
      await Promise.all([
        send('touchStart', [...held, finger]),
        send('touchEnd', [finger]),
      ]);
    },
    drag: async (place, aim) => {
      const [finger] = await down(place);
      await move([finger, aim]);
      // A finger that lifts while moving flings, and the browser then swallows the next tap.
      await page.waitForTimeout(REST_MS);
      await send('touchMove');
      await up(finger);
    },
    /** Holds until the locator `shown` appears. */
    longPress: async (place, shown) => {
      const [finger] = await down(place);
      await expect(shown).toBeVisible();
      await up(finger);
    },
    /** Two fingers, side by side or with `axis: 'y'` one above the other, end `scale` times as far apart. */
    pinch: async (place, scale, {axis = 'x', reach = 40} = {}) => {
      const centre = await pointOf(place);
      const at = distance => ({...centre, [axis]: centre[axis] + distance});
      const [first, second] = await down(at(-reach), at(reach));
      await move([first, at(-reach * scale)], [second, at(reach * scale)]);
      await up(first, second);
    },
  };
};
