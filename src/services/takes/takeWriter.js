import {joinedBytes} from '../../formats/bytes';
import {FLOAT_BITS, wavHeader} from '../../formats/wavHeader';
import {Files} from '../Files';
import {takeFolder, takePath} from './takeShelf';

/** A kill loses no more than this. */
const WRITE_EVERY_SECONDS = 0.5;

const bytesOf = ({buffer, byteOffset, byteLength}) =>
  new Uint8Array(buffer, byteOffset, byteLength);

/**
 * Writes a take as it grows. Its header states no length, so the file is whole at every moment.
 * After a failed write nothing more is written, and `onFailure` is told.
 */
export const createTakeWriter = (takeId, channels, onFailure) => {
  const unwritten = [];
  let seconds = 0;
  let writtenSeconds = 0;
  let writing = Files.lock(takeFolder(takeId));

  const flush = () => {
    const bytes = joinedBytes(unwritten.splice(0).map(bytesOf));
    writtenSeconds = seconds;
    if (bytes.length > 0) {
      writing = writing.then(() => Files.append(takePath(takeId), bytes));
      writing.catch(onFailure);
    }
  };

  return {
    seconds: () => seconds,
    add: ({samples, sampleRateHz}) => {
      if (seconds === 0) {
        unwritten.push(
          wavHeader({frames: 0, channels, sampleRateHz, bits: FLOAT_BITS}),
        );
      }
      unwritten.push(samples);
      seconds += samples.length / channels / sampleRateHz;
      if (seconds - writtenSeconds >= WRITE_EVERY_SECONDS) {
        flush();
      }
    },
    flush,
    close: async () => {
      flush();
      await Promise.allSettled([writing]);
      await Files.unlock(takeFolder(takeId));
    },
  };
};
