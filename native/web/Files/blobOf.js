import {storedBlob} from './database';
import {inboxFile, isInInbox} from './inbox';

const isFactory = path => path.startsWith('factory/');

export const isStored = path => !isFactory(path) && !isInInbox(path);

const factoryBlob = async path => {
  const address = path.split('/').map(encodeURIComponent).join('/');
  const response = await fetch(import.meta.env.BASE_URL + address, {
    // Without this, a server may answer for a missing file with the app's page.
    headers: {Accept: 'application/octet-stream'},
  });
  return response.ok ? response.blob() : null;
};

/** The content of a path of the Files module, or null if it is missing. Workers may call it too. */
export const blobOf = path => {
  if (isStored(path)) {
    return storedBlob(path);
  }
  return isFactory(path) ? factoryBlob(path) : inboxFile(path);
};

export const missingFile = path => new Error(`${path} is missing.`);

export const existingBlob = async path => {
  const blob = await blobOf(path);
  if (!blob) {
    throw missingFile(path);
  }
  return blob;
};
