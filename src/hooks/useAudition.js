import {useCallback, useEffect, useState} from 'react';
import {
  audition,
  onAuditionMove,
  stopAudition,
} from '../services/sampling/audition';
import {stopAll} from '../utils/stopAll';

/** Gives `play(path, part?)`, `stop` and the `playingPath`. Leaving the screen stops the sound. */
const useAudition = () => {
  const [playingPath, setPlayingPath] = useState(null);
  const play = useCallback((path, part) => {
    audition(path, part);
    setPlayingPath(path);
  }, []);
  const stop = useCallback(() => {
    stopAudition();
    setPlayingPath(null);
  }, []);
  useEffect(
    () =>
      stopAll(
        onAuditionMove(frac => frac < 0 && setPlayingPath(null)),
        stop,
      ),
    [stop],
  );
  return {playingPath, play, stop};
};

export default useAudition;
