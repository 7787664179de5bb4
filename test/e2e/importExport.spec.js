import {smallBand} from '../support/midiFiles';
import {readWithFfmpeg} from '../support/readWithFfmpeg';
import {peakOf} from '../support/signals';
import {expect, test} from './support';

const file = (name, buffer) => ({name, buffer, mimeType: 'text/plain'});

test('Acceptance check 12: a text file is unsupported, and creates nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await app.importFiles(file('notes.txt', Buffer.from('Buy strings')));
  await expect(page.getByText('Unsupported file', {exact: true})).toBeVisible();
  await expect(page.getByText('No projects yet — tap New')).toBeVisible();
  expect(await app.savedDocument()).toBeUndefined();
});

test('a dropped MIDI file becomes a song, which exports with the chosen options', async ({
  app,
  page,
}) => {
  await app.open();
  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], 'Band.MID'));
      return transfer;
    },
    [...smallBand()],
  );
  await page.dispatchEvent('body', 'drop', {dataTransfer});
  await expect(page.getByRole('alert')).toContainText('2 tracks, 6 notes');

  await app.more('Sync & Export');
  await page.getByRole('button', {name: /^Whole song/}).tap();
  await page.getByRole('radio', {name: '16-bit', exact: true}).tap();
  await page.getByRole('radio', {name: '44.1 kHz', exact: true}).tap();
  await app.button('Close').tap();
  const mix = readWithFfmpeg(
    await app.download(() => app.button('Export and share').tap()),
  );
  expect([mix.codec, mix.sampleRateHz]).toEqual(['pcm_s16le', 44100]);
  const peakFrom = seconds =>
    peakOf(mix.left.subarray(seconds * 44100, (seconds + 0.1) * 44100));
  expect(peakFrom(2.3)).toBeLessThan(0.01);
  expect(peakFrom(2.4)).toBeGreaterThan(0.1);
  await expect(app.sheet('Exported')).toContainText(/Band\.wav.*0:05.*LUFS/);
});
