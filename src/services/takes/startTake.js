import {once} from 'lodash-es';
import {MAX_RECORDING_SECONDS} from '../../music/limits';
import {newId} from '../../utils/newId';
import {stopAll} from '../../utils/stopAll';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {Files} from '../Files';
import {notify, notifyFailure} from '../notices';
import {Recorder} from '../Recorder';
import {readTake} from './takeShelf';
import {createTakeWriter} from './takeWriter';

let lastNumber = 0;

/**
 * Records the open microphone onto the shelf of takes. Gives `{seconds(), marks, stop(), ended}`.
 * `marks` gathers the core's `takeMarked` reports. `ended` is a promise of the take, or of null if
 * it has no sound; whatever ends it, all that came in is kept.
 */
export const startTake = ({channels}) => {
  const id = newId();
  const number = ++lastNumber;
  const marks = [];
  const stop = () => number === lastNumber && liveEngine.send('stopTake');
  const writer = createTakeWriter(
    id,
    channels,
    once(error => {
      notifyFailure(
        'The recording stopped, since it could not be saved',
        error,
      );
      stop();
    }),
  );
  const onOwn = (name, listener) =>
    liveEngine.onReport(
      name,
      report => report.take === number && listener(report),
    );

  const capture = new Promise(resolve => {
    const end = () => {
      stopListening();
      stop();
      resolve();
    };
    const stopListening = stopAll(
      onOwn('takeGrew', writer.add),
      onOwn('takeMarked', mark => marks.push(mark)),
      onOwn('takeEnded', end),
      AudioEngine.on('reset', end),
      AudioEngine.on('interrupted', end),
      Recorder.on('inputLost', stop),
      Files.on('leaving', writer.flush),
    );
    liveEngine.send('startTake', {take: number, channels});
  });

  const finish = async () => {
    await writer.close();
    const take = await readTake(id);
    if (take?.seconds >= MAX_RECORDING_SECONDS) {
      notify({
        title: `The recording stopped at its limit of ${MAX_RECORDING_SECONDS / 60} minutes`,
      });
    }
    return take;
  };

  return {seconds: writer.seconds, marks, stop, ended: capture.then(finish)};
};
