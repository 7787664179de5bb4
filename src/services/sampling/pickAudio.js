import {Files} from '../Files';
import {UnsupportedFile} from '../importing/pickedFile';
import {notify, notifyFailure} from '../notices';
import {runTask, stopIfCancelled} from '../tasks';

const tellFailure = ({name}, error) =>
  error instanceof UnsupportedFile
    ? notify({
        tone: 'error',
        title: error.message,
        detail: `${name} is not a WAV, AIFF, M4A or MP3 file.`,
      })
    : notifyFailure(`Could not import ${name}`, error);

/**
 * Lets the user pick audio files, and awaits `work({path, name}, task)` for each. Gives the results
 * of those that did not fail.
 */
export const forEachPickedFile = async work => {
  const files = await Files.pick().catch(error => {
    notifyFailure('Could not fetch the files', error);
    return [];
  });
  const results = [];
  await runTask(
    {title: 'Importing', failureTitle: 'Could not import'},
    async ({signal, onProgress}) => {
      for (const [index, file] of files.entries()) {
        const onShare = share =>
          onProgress((index + share) / files.length, `Importing ${file.name}`);
        try {
          results.push(await work(file, {signal, onProgress: onShare}));
        } catch (error) {
          stopIfCancelled(signal);
          tellFailure(file, error);
        }
      }
    },
  );
  await Promise.allSettled(files.map(({path}) => Files.remove(path)));
  return results;
};
