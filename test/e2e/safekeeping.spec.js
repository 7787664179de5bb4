import fs from 'node:fs';
import {unzipSync} from 'fflate';
import {smallBand} from '../support/midiFiles';
import {expect, test} from './support';
import {createApp} from './support/app';

test('with autosave off, closing asks, and an earlier version opens as a copy', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Settings').tap();
  await expect(page.getByText(/B · .*B free/)).toBeVisible();
  await page.getByRole('switch', {name: 'Autosave'}).tap();
  await app.button('Undo depth, 100 steps').tap();
  await app.sheet('Undo depth').getByText('25 steps').tap();
  await expect(app.button('Undo depth, 25 steps')).toBeVisible();
  await app.button('Back').tap();

  await app.newProject();
  await app.addTrack('drum');
  await expect(page.getByText('Unsaved')).toBeVisible();
  await app.button('Back').tap();
  await app.button('Save and close').tap();

  await app.button('Options for Untitled').tap();
  expect((await app.savedDocument()).tracks).toHaveLength(1);
  await app.button('Earlier versions').tap();
  await app.sheet('Earlier versions').getByText('Untitled · 120 BPM').tap();
  await expect(
    page.getByRole('heading', {name: 'Untitled copy'}),
  ).toBeVisible();
  expect((await app.savedDocument()).tracks).toEqual([]);
});

test('Settings shows the licence of each library', async ({app, page}) => {
  await app.open();
  await app.button('Settings').tap();
  await page.getByText('Third-party licences').tap();
  await page.getByText('base64-js').tap();
  await expect(app.sheet('base64-js')).toContainText('Permission is hereby');
});

test('stems download as a zip, and an archive plays in another browser', async ({
  app,
  page,
  sound,
  browser,
}) => {
  const first = await browser.newPage();
  const other = createApp(first);
  const exportAs = async kind => {
    await first.getByRole('radio', {name: kind}).tap();
    const file = await other.download(() =>
      other.button('Export and share').tap(),
    );
    await other.button('Close', other.sheet('Exported')).tap();
    return fs.readFileSync(file);
  };
  const mimeType = 'application/octet-stream';
  await other.open();
  await other.importFiles({name: 'Band.mid', mimeType, buffer: smallBand()});
  await other.more('Sync & Export');
  expect(Object.keys(unzipSync(await exportAs('Stems')))).toEqual([
    'Band Stems/01 Keys.wav',
    'Band Stems/02 Kit.wav',
  ]);
  const buffer = await exportAs('Project archive');
  await first.close();

  await app.open();
  await app.importFiles({name: 'Band.kilnbeat', mimeType, buffer});
  await expect(page.getByRole('alert')).toContainText('with 1 sound');
  await app.button('Play').tap();
  await sound.expectSound();
});

test.describe(() => {
  test.use({expectedErrors: /toLocaleString/});

  test('an error in a screen saves the song, and offers a way back', async ({
    app,
    page,
  }) => {
    await app.newProject();
    await app.more('Settings');
    await page.getByRole('switch', {name: 'Autosave'}).tap();
    await app.button('Back').tap();
    await app.addTrack('drum');

    // Settings cannot be drawn without it.
    await page.evaluate('Number.prototype.toLocaleString = null');
    await app.more('Settings');
    await expect(page.getByText('Your song has been saved.')).toBeVisible();
    expect((await app.savedDocument()).tracks).toHaveLength(1);

    await page.evaluate(
      'Number.prototype.toLocaleString = Object.prototype.toLocaleString; null',
    );
    await app.button('Back to the song').tap();
    await expect(
      page.getByRole('button', {name: /^Drums track/}),
    ).toBeVisible();
  });
});
