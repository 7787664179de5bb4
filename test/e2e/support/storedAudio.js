/** The bytes of a project's audio file in the browser's storage. */
export const readStoredAudio = async (page, fileUri) => {
  const dataUrl = await page.evaluate(async name => {
    const resultOf = (request, event = 'success') =>
      new Promise(resolve =>
        request.addEventListener(event, () => resolve(request.result)),
      );
    const database = await resultOf(indexedDB.open('kilnbeat-files'));
    const store = table => database.transaction(table).objectStore(table);
    const paths = await resultOf(store('entries').getAllKeys());
    const path = paths.find(
      key => key.startsWith('projects/') && key.endsWith(name),
    );
    const {id} = await resultOf(store('entries').get(path));
    const parts = await resultOf(
      store('parts').getAll(IDBKeyRange.bound([id, 0], [id, Infinity])),
    );
    database.close();
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(parts));
    return resultOf(reader, 'load');
  }, fileUri);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};
