import {SIZES, expect, test} from './support';

const projectRows = page => page.getByRole('button', {name: /BPM$/});

test('Acceptance check 1: New on a fresh install opens an empty Arranger at 120 BPM in 4/4', async ({
  page,
  app,
  touch,
}) => {
  await app.open();
  await expect(page.getByText('No projects yet — tap New')).toBeVisible();

  await touch.tap(app.button('New'));

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Arrange');
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await expect(app.button('Tempo and time signature')).toHaveText('120 BPM4/4');
  expect(await app.savedDocument()).toMatchObject({
    project: {tempo: 120, timeSigNum: 4, timeSigDen: 4},
    tracks: [],
  });
});

test('a project is renamed, duplicated, found, deleted after a question, and opened', async ({
  page,
  app,
}) => {
  const name = '<b>Café</b> Bus';
  const choose = async (project, action) => {
    await page
      .getByRole('button', {name: `Options for ${project}`})
      .first()
      .tap();
    await app.button(action).tap();
  };
  await app.newProject();
  await app.addTrack('drum');
  await app.button('Back').tap();
  await expect(projectRows(page)).toHaveText([/^UntitledToday, .* · 120 BPM$/]);

  await choose('Untitled', 'Rename');
  const field = page.getByRole('textbox', {name: 'Name'});
  await expect(field).toBeFocused();
  for (const [typed, fault] of [
    ['  ', 'Type a name.'],
    ['x'.repeat(61), 'A name has at most 60 characters.'],
  ]) {
    await field.fill(typed);
    await app.button('Rename').tap();
    await expect(page.getByText(fault)).toBeVisible();
  }
  await field.fill(name);
  await app.button('Rename').tap();

  await choose(name, 'Duplicate');
  await expect(projectRows(page)).toContainText([name, name]);

  await page.getByRole('searchbox').fill('tram');
  await expect(page.getByText('No project has that name')).toBeVisible();
  await page.getByRole('searchbox').fill('bus CAFE');
  await expect(projectRows(page)).toHaveCount(2);

  await choose(name, 'Delete');
  await app.button('Cancel', app.sheet('Delete this project?')).tap();
  await expect(projectRows(page)).toHaveCount(2);
  await choose(name, 'Delete');
  await app.button('Delete').tap();
  await expect(projectRows(page)).toHaveCount(1);

  await projectRows(page).tap();
  await expect(page.getByRole('button', {name: /^Drums track/})).toBeVisible();
});

for (const size of ['smallPhone', 'sideways']) {
  test(`the song plays on through every place in the dock (${size})`, async ({
    page,
    app,
    sound,
  }) => {
    await page.setViewportSize(SIZES[size]);
    await app.newProject();
    await app.addTrack('drum');
    await app.button('Metronome').tap();
    await page.keyboard.press('Space');

    for (const place of ['Edit', 'Play', 'Mix']) {
      await app.goTo(place);
      await expect(page.getByRole('tab', {name: place})).toHaveAttribute(
        'aria-selected',
        'true',
      );
      await expect(app.button('Pause')).toBeInViewport({ratio: 1});
      await expect(app.button('More')).toBeInViewport({ratio: 1});
      await sound.expectSound();
    }
    await expect(page.getByRole('timer')).not.toHaveText('1.1.1');
    await app.button('Stop').tap();
    await expect(page.getByRole('timer')).toHaveText('1.1.1');

    await app.button('Back').tap();
    await page.keyboard.press('Control+z');
    await expect(page.getByText('No tracks yet')).toBeVisible();
    await page.keyboard.press('Control+Shift+z');
    await expect(
      page.getByRole('button', {name: /^Drums track/}),
    ).toBeVisible();
  });
}
