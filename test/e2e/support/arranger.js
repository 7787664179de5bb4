import {expect} from '@playwright/test';
import {test as base} from './editor';
import {pointIn} from './touch';

/** The width of a 4/4 bar before any zoom. */
export const BAR_PX = 58;

/** The Arranger's parts, found as a screen reader would find them. */
const createArranger = ({page, app, touch}) => {
  const button = name => page.getByRole('button', {name});
  const clips = track => button(new RegExp(`, clip on ${track}, `));
  const header = track => button(new RegExp(`^${track} track, `));
  const ruler = page.getByRole('group', {name: 'Ruler', exact: true});
  const namesOf = locator =>
    locator.evaluateAll(all => all.map(({ariaLabel}) => ariaLabel));

  /** A point on the ruler, or along a track. `bar` counts from 1, and its number must be drawn. */
  const at = async (bar, track) => {
    const number = await ruler
      .getByText(`${Math.floor(bar)}`, {exact: true})
      .boundingBox();
    const {y} = await pointIn(track ? header(track) : ruler, 0.5, 0.7);
    return {x: number.x + (bar % 1) * BAR_PX, y};
  };

  const choose = label => app.button(label, page.getByRole('dialog')).tap();

  return {
    at,
    choose,
    clips,
    header,
    ruler,
    area: page.getByRole('group', {name: 'Clips', exact: true}),
    select: clip => touch.longPress(clip, app.button('Split')),

    /** Starts a project with a track of each type. */
    startWith: async (...types) => {
      await app.newProject();
      for (const [index, type] of types.entries()) {
        await app.addTrack(type);
        await expect(button(/ track, /)).toHaveCount(index + 1);
      }
    },

    name: async text => {
      await page.getByRole('textbox', {name: 'Name'}).fill(text);
      await choose('Save');
    },

    /** Each of the drawn clips as "Beat 1, bars 1–4". */
    expectClips: (track, expected) =>
      expect
        .poll(async () =>
          (await namesOf(clips(track))).map(name =>
            name.replace(`, clip on ${track}`, ''),
          ),
        )
        .toEqual(expected),

    expectTracks: expected =>
      expect
        .poll(async () =>
          (await namesOf(button(/ track, /))).map(
            name => name.split(' track, ')[0],
          ),
        )
        .toEqual(expected),
  };
};

/** The usual `test`, with an `arranger` and an `editor`. */
export const test = base.extend({
  arranger: ({page, app, touch}, provide) =>
    provide(createArranger({page, app, touch})),
});
