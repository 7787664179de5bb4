import {useEffect, useState} from 'react';
import {notifyFailure} from '../../services/notices';
import {startTake} from '../../services/takes/startTake';
import {soundOfTake} from '../../services/takes/takeShelf';

/** Gives the `take` under way, or null, and `start(input)`. Leaving the screen ends and keeps it. */
const useSampleRecording = onSound => {
  const [take, setTake] = useState(null);
  useEffect(
    () => () => {
      take?.stop();
    },
    [take],
  );

  const start = input => {
    const started = startTake(input);
    setTake(started);
    started.ended
      .then(recorded => recorded && onSound(soundOfTake(recorded)))
      .catch(error => notifyFailure('Could not finish the recording', error))
      .finally(() => setTake(null));
  };
  return {take, start};
};

export default useSampleRecording;
