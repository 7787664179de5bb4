/** A take stays on this shelf from its first frame until the user has used or discarded it. */
import {compact, orderBy} from 'lodash-es';
import {Files} from '../Files';
import {inspectAudio} from '../sampling/inspectAudio';

const TAKES = 'library/takes';

export const takeFolder = takeId => `${TAKES}/${takeId}`;
export const takePath = takeId => `${takeFolder(takeId)}/take.wav`;
const offeredPath = takeId => `${takeFolder(takeId)}/offered`;

export const discardTake = takeId => Files.remove(takeFolder(takeId));

/** The user knows of this take, so no later launch need offer it. */
export const markTakeOffered = takeId =>
  Files.write(offeredPath(takeId), 'yes');

/**
 * Gives `{id, path, sampleRateHz, frames, seconds, recordedMs, wasOffered}`. A take with no sound
 * is cleared away, and gives null.
 */
export const readTake = async id => {
  const path = takePath(id);
  try {
    const {sampleRateHz, frames} = await inspectAudio(path);
    return {
      id,
      path,
      sampleRateHz,
      frames,
      seconds: frames / sampleRateHz,
      recordedMs: (await Files.stat(path)).modifiedMs,
      wasOffered: Boolean(await Files.stat(offeredPath(id))),
    };
  } catch (error) {
    if (error.fault === 'noSound') {
      await discardTake(id);
    }
    return null;
  }
};

/** A take as the slicer takes it. */
export const soundOfTake = ({id, path}) => ({
  takeId: id,
  path,
  name: 'Recording',
});

const readUnlessRecording = async id =>
  (await Files.lock(takeFolder(id))) &&
  readTake(id).finally(() => Files.unlock(takeFolder(id)));

/** The newest comes first. */
export const listTakes = async () => {
  const takes = await Promise.all(
    (await Files.list(TAKES)).map(readUnlessRecording),
  );
  return orderBy(compact(takes), 'recordedMs', 'desc');
};
