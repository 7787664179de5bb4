import {expect} from '@playwright/test';
import {documentText} from '../../support/reopen';

/** Puts a song among the browser's projects, as if saved on an earlier visit, and opens it. */
export const openSong = async ({page, app}, song) => {
  await app.open();
  await page.evaluate(
    ({id, text}) =>
      new Promise((resolve, reject) => {
        indexedDB.open('kilnbeat-files').onsuccess = ({target}) => {
          const transaction = target.result.transaction(
            ['entries', 'parts'],
            'readwrite',
          );
          const blob = new Blob([text]);
          transaction.objectStore('parts').put(blob, [id, 0]);
          transaction.objectStore('entries').put(
            {
              id,
              head: '',
              size: blob.size,
              partCount: 1,
              modifiedMs: Date.now(),
            },
            `projects/${id}/project.json`,
          );
          transaction.oncomplete = () => resolve();
          transaction.onerror = () => reject(transaction.error);
        };
      }),
    {id: song.project.id, text: documentText(song)},
  );
  await page.reload();
  await page.getByText(song.project.name, {exact: true}).tap();
  await expect(page.getByRole('tab', {name: 'Arrange'})).toBeVisible();
};
