import {useRef} from 'react';
import {useSelector, useStore} from 'react-redux';
import {tempoAtTick} from '../music/time';
import {tappedTempo, withTap} from '../music/timing/tapTempo';
import {proposeTempo} from '../services/transport';
import {tempoSet} from '../stores/edits/timing';
import {selectProject, selectSong} from '../stores/selector';
import {selectSharedTempo} from '../stores/selectors/transport';
import {newId} from '../utils/newId';

/**
 * The tempo from `tick` on. `begin()` gives a setter whose calls make one undo step. While peers
 * share a tempo, it stands in for the song's first.
 */
const useTempo = tick => {
  const store = useStore();
  const ownTempo = useSelector(state =>
    tempoAtTick(tick, selectProject(state)),
  );
  const sharedTempo = useSelector(selectSharedTempo);
  const isShared = tick === 0 && sharedTempo !== null;
  const last = useRef(null);
  const tapping = useRef({tapsMs: []});

  const begin = () => {
    const song = selectSong(store.getState());
    // Steps in a row share a source too, so that going up and down again trims no audio.
    const source = last.current?.result === song ? last.current.source : song;
    const gestureId = newId();
    return isShared
      ? proposeTempo
      : tempo => {
          store.dispatch(tempoSet({tempo, tick, source}, gestureId));
          last.current = {source, result: selectSong(store.getState())};
        };
  };

  /** Gives the tempo tapped so far, or null at the first tap. */
  const tap = () => {
    const tapsMs = withTap(tapping.current.tapsMs, Date.now());
    const tempo = tappedTempo(tapsMs);
    tapping.current = {tapsMs, set: tempo ? tapping.current.set : begin()};
    if (tempo) {
      tapping.current.set(tempo);
    }
    return tempo;
  };

  return {tempo: isShared ? sharedTempo : ownTempo, isShared, begin, tap};
};

export default useTempo;
