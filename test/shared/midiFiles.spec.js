import {expect, test} from '../e2e/support';
import {MIDI_FILES, figuresOf} from './support/midiFiles';

for (const {name, path, verdict, figures} of MIDI_FILES) {
  test(`${name} in the app: ${verdict}`, async ({app, page}) => {
    await app.open();
    await app.importFiles(path);
    const notice = await page.getByRole('alert').innerText();
    const stored = await app.savedDocument();
    if (verdict === 'refuse' || (verdict === 'either' && !stored)) {
      expect(notice).toMatch(/Unsupported file|damaged|no notes/);
      expect(stored).toBeUndefined();
    } else {
      expect(figuresOf(stored)).toMatchObject(figures);
      await expect(app.button('Play')).toBeVisible();
    }
  });
}
