import fs from 'node:fs';
import path from 'node:path';
import {range} from 'lodash-es';
import {readWithFfmpeg} from '../../../test/support/readWithFfmpeg';
import {renderOffline} from '../../../test/support/renderOffline';
import {documentText, songInText} from '../../../test/support/reopen';
import {rmsDb} from '../../../test/support/signals';

const folder = path.resolve('test/fixtures/format-1');
const text = fs.readFileSync(`${folder}/project.json`, 'utf8');

const TENTH_OF_A_SECOND = 4410;

test('a format 1 project with every feature opens with nothing lost', () => {
  expect(JSON.parse(documentText(songInText(text)))).toMatchObject(
    JSON.parse(text),
  );
});

test('and sounds as it did when it was saved', async () => {
  const then = readWithFfmpeg(`${folder}/mixdown.wav`);
  const now = await renderOffline(songInText(text), {
    folder,
    sampleRateHz: then.sampleRateHz,
  });
  for (const side of ['left', 'right']) {
    expect(rmsDb(then[side])).toBeGreaterThan(-30);
    const difference = then[side].map((it, at) => it - (now[side][at] ?? 0));
    for (const start of range(0, difference.length, TENTH_OF_A_SECOND)) {
      expect(
        rmsDb(difference.subarray(start, start + TENTH_OF_A_SECOND)),
      ).toBeLessThan(-66);
    }
  }
});
