import {expect, test} from '../e2e/support';
import {readStoredAudio} from '../e2e/support/storedAudio';
import {AUDIO_FILES, misreadingsOf} from './support/audioFiles';

test('every reference audio file is imported or refused in the app, as it should be', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open();
  await app.importFiles(AUDIO_FILES.map(({path}) => path));
  const notice = await page.getByRole('alert').textContent({timeout: 0});
  const {audioFiles} = await app.savedDocument();

  for (const file of AUDIO_FILES) {
    const record = audioFiles.find(({sourceName}) => sourceName === file.name);
    expect(['either', record ? 'import' : 'refuse'], file.name).toContain(
      file.verdict,
    );
    if (record) {
      const wav = await readStoredAudio(page, record.fileUri);
      expect.soft(misreadingsOf(file, record, wav), file.name).toEqual([]);
    } else {
      expect(notice).toContain(file.name);
    }
  }
});
