import {range} from 'lodash-es';
import {onsetsIn} from '../support/onsets';
import {readWithFfmpeg} from '../support/readWithFfmpeg';
import {expect, pointIn} from './support';
import {BAR_PX, test} from './support/arranger';

const BEAT_SECONDS = 0.5;

test('a song of 32 bars and three tracks is built by touch, and its export holds every note', async ({
  app,
  arranger,
  editor,
  page,
  touch,
}) => {
  const {clips, ruler} = arranger;
  await arranger.startWith('drum', 'drum', 'instrument');

  const writeNote = async (track, findPlace) => {
    await touch.tap(clips(track));
    await touch.tap(await findPlace());
    await app.goTo('Arrange');
  };
  await writeNote('Drums', () => editor.step('Rim', 1));
  await writeNote('Drums 2', () => editor.step('Rim', 5));
  await writeNote('Synth', () => editor.spot('C4', 8.5));

  await test.step('a section of eight bars', async () => {
    await touch.drag(await pointIn(clips('Drums 2'), 0.04), {dx: 2 * BAR_PX});
    await touch.drag(clips('Synth'), {dx: BAR_PX});
    await touch.longPress(
      clips('Drums'),
      clips('Drums').and(page.getByRole('button', {pressed: true})),
    );
    await app.button('Duplicate').tap();
    await touch.tap(await pointIn(arranger.area, 0.7, 0.6));
    await app.button('Zoom to fit').tap();
  });

  await test.step('four times over', async () => {
    await app.button('Select bars').tap();
    await touch.drag(await pointIn(ruler, 0.11), await pointIn(ruler, 0.86));
    for (const bars of ['1–8', '9–16', '17–24']) {
      await app.button(`Duplicate bars ${bars}`).tap();
    }
    await expect(
      page.getByRole('img', {name: 'Loop on, bars 1–32'}),
    ).toBeVisible();
  });

  await app.more('Sync & Export');
  const {left, sampleRateHz} = readWithFfmpeg(
    await app.download(() => app.button('Export and share').tap()),
  );

  const beatsOfBar = [[0], [0, 2], [0, 1, 2], [0, 1, 2], [0, 2], [0], [0], [0]];
  const beatOf = frame =>
    Math.round((10 * frame) / sampleRateHz / BEAT_SECONDS) / 10;
  expect(onsetsIn(left).map(beatOf)).toEqual(
    range(32).flatMap(bar => beatsOfBar[bar % 8].map(beat => 4 * bar + beat)),
  );
  expect(beatOf(left.length)).toBeGreaterThanOrEqual(128);
  expect(beatOf(left.length)).toBeLessThan(132);
});
