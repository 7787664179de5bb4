import {sumBy, times} from 'lodash-es';
import {seededRandom} from '../../../src/music/random';

const MOST_FINGERS = 4;
const LONG_PRESS_MS = 550;
/** For the moment when a sheet covers everything and has not slid in yet. */
const ANYWHERE = {x: 100, y: 100, width: 200, height: 200};

/** Runs in the page: the visible part of every control that a finger could reach. */
const listControls = () => {
  const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
  return [
    ...(sheet ?? document).querySelectorAll(
      'button, [role=button], [role=tab], [role=radio], [role=switch], [role=slider], [role=group], [role=img]',
    ),
  ].flatMap(control => {
    const box = control.getBoundingClientRect();
    const [x, y] = [Math.max(box.left, 0), Math.max(box.top, 0)];
    const width = Math.min(box.right, window.innerWidth) - x;
    const height = Math.min(box.bottom, window.innerHeight) - y;
    return width > 0 && height > 0
      ? {x, y, width, height, name: control.ariaLabel ?? control.textContent}
      : [];
  });
};

/** These leave the screen or halt the song, so they are touched less, to give the rest their turn. */
const WAYS_OUT = /^(Arrange|Edit|Play|Mix|Perform|Pause|Stop|Back|Export)$/;
const weightOf = ({name, width, height}) =>
  Math.sqrt(width * height) * (WAYS_OUT.test(name) ? 0.1 : 1);

/**
 * Fingers that tap, hold, drag and pinch at random. They do not wait for the screen, so they also land on
 * sheets that are opening, and stay down while screens change.
 */
export const createRestlessHands = async (page, seed) => {
  const devtools = await page.context().newCDPSession(page);
  const random = seededRandom(seed);
  const held = new Set();
  let lastId = 0;
  let sent = [];

  const send = (type, fingers = held) =>
    sent.push(
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [...fingers].map(finger => ({...finger})),
      }),
    );

  const pointOn = controls => {
    let left = random() * sumBy(controls, weightOf);
    const {x, y, width, height} =
      controls.find(control => (left -= weightOf(control)) < 0) ?? ANYWHERE;
    return {x: x + random() * width, y: y + random() * height};
  };

  const slideAll = () => {
    const reach = 400 * random();
    const aims = [...held].map(finger => ({
      finger,
      dx: reach * (random() - 0.5),
      dy: reach * (random() - 0.5),
    }));
    for (const share of [0.3, 0.7]) {
      for (const {finger, dx, dy} of aims) {
        finger.x += share * dx;
        finger.y += share * dy;
      }
      send('touchMove');
    }
  };

  const lift = (type = 'touchEnd') => {
    if (held.size > 0) {
      held.clear();
      send(type);
    }
  };

  const touch = point => {
    held.add({...point, id: ++lastId});
    send('touchStart');
    if (random() < 0.25) {
      slideAll();
    }
    const fate = random();
    if (fate < 0.02) {
      lift('touchCancel');
    } else if (fate < 0.9 || held.size === MOST_FINGERS) {
      lift();
    }
  };

  const finish = async () => {
    await Promise.all(sent);
    sent = [];
  };

  return {
    /** Looks at the screen once, and touches it `count` times. */
    flurry: async count => {
      const controls = await page.evaluate(listControls);
      times(count, () => touch(pointOn(controls)));
      await finish();
      const mishap = random();
      if (held.size > 0 && mishap < 0.2) {
        await page.waitForTimeout(LONG_PRESS_MS);
      } else if (mishap > (held.size > 0 ? 0.5 : 0.95)) {
        // An undo can take away what a finger holds, or what a sheet is about.
        await page.keyboard.press('Control+z');
      }
    },
    letGo: async () => {
      lift();
      await finish();
      // Now and then the browser takes a pinch for itself, and Playwright cannot aim on a zoomed page.
      await devtools.send('Emulation.setPageScaleFactor', {pageScaleFactor: 1});
    },
  };
};
