import {test as base, expect, pointIn} from './index';

const STEPS_IN_VIEW = 16;

const createEditor = ({page, app}) => {
  const roll = page.getByRole('group', {name: /^Piano roll/});
  const key = name =>
    page
      .getByRole('group', {name: /^(Keys|Pads)$/})
      .getByText(name, {exact: true});
  const steps = page.getByRole('group', {name: 'Steps'});
  return {
    roll,
    key,
    steps,
    filledSteps: steps.getByRole('button', {pressed: true}),
    step: (pad, number) => app.button(`${pad}, step ${number}`),
    showPage: number =>
      page.getByRole('radio', {name: `Page ${number}`, exact: true}).tap(),

    /** Starts a project with one track of a type, and opens its pattern. */
    openNew: async type => {
      await app.newProject();
      await app.addTrack(type);
      await app.goTo('Edit');
    },

    /** A point of the roll while it shows one bar: a key's name, and sixteenths from the left. */
    spot: async (keyName, sixteenths) => ({
      x: (await pointIn(roll, sixteenths / STEPS_IN_VIEW)).x,
      y: (await pointIn(key(keyName))).y,
    }),

    expectNoteCount: count =>
      expect(roll).toHaveAccessibleName(new RegExp(`, ${count} notes?$`)),

    /** Waits for the saved notes to have these fields. */
    expectSaved: notes =>
      expect
        .poll(async () => (await app.savedDocument()).notes, {intervals: [250]})
        .toMatchObject(notes),
  };
};

/** The usual `test`, with an `editor` for the Pattern Editor's steps. */
export const test = base.extend({
  editor: ({page, app}, provide) => provide(createEditor({page, app})),
});
