import AxeBuilder from '@axe-core/playwright';
import {expect} from './support';
import {test} from './support/tour';
import {arranging, arrival, places, sheets} from './support/tour/demoLegs';
import {emptySong, recording, troubles} from './support/tour/stateLegs';

const scan = page => async name => {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(['wcag2a', 'wcag2aa'])
    // The page has no frames, so the scan needs no second page to gather them.
    .setLegacyMode()
    .analyze();
  expect
    .soft(
      violations.map(({id, nodes}) => [id, nodes[0].html]),
      name,
    )
    .toEqual([]);
};

test('every screen and main sheet passes an accessibility scan', async ({
  page,
  tour,
}) => {
  test.slow();
  await tour([arrival, places, sheets, arranging, emptySong], scan(page));
});

test('a crashed plug-in, a stale freeze and the recorder pass an accessibility scan', async ({
  page,
  tour,
}) => {
  test.slow();
  await tour([troubles, recording], scan(page));
});
