/** Every project.json in the browser's storage, the one written last first. */
export const readSavedDocuments = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await resultOf(indexedDB.open('kilnbeat-files'));
    const transaction = database.transaction(['entries', 'parts']);
    const entries = transaction.objectStore('entries');
    const files = [];
    for (const path of await resultOf(entries.getAllKeys())) {
      if (/^projects\/[^/]+\/project\.json$/.test(path)) {
        const {id, head, modifiedMs} = await resultOf(entries.get(path));
        const parts = await resultOf(
          transaction
            .objectStore('parts')
            .getAll(IDBKeyRange.bound([id, 0], [id, Infinity])),
        );
        files.push({modifiedMs, blob: new Blob([head, ...parts])});
      }
    }
    database.close();
    files.sort((first, second) => second.modifiedMs - first.modifiedMs);
    return Promise.all(
      files.map(async ({blob}) => JSON.parse(await blob.text())),
    );
  });
