import {expect, test} from '../e2e/support';
import {readSavedDocuments} from '../e2e/support/storage';
import {MIDI_FILES, figuresOf} from './support/midiFiles';

test('every reference MIDI file is imported or refused in the app, as it should be', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open();
  let projects = 0;
  for (const {name, path, verdict, figures} of MIDI_FILES) {
    await app.importFiles(path);
    const notice = page.getByRole('alert').filter({hasText: name});
    const isImported = (await notice.innerText()).startsWith('Imported');
    expect(['either', isImported ? 'import' : 'refuse'], name).toContain(
      verdict,
    );
    projects += isImported ? 1 : 0;
    const stored = await readSavedDocuments(page);
    expect(stored.length).toBe(projects);
    if (isImported) {
      expect(figuresOf(stored[0]), name).toMatchObject(figures);
      await app.button('Back').tap();
    }
    await expect(app.button('New')).toBeVisible();
  }
});
