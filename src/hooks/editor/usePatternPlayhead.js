import {useEffect} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {useStore} from 'react-redux';
import {heardPlace} from '../../services/editing/patternPosition';
import {onPosition} from '../../services/transport';
import {selectSong} from '../../stores/selector';
import {stopAll} from '../../utils/stopAll';
import usePlayheadTick from '../usePlayheadTick';

/** The playhead within the current pattern, as a shared value: −1 while it is elsewhere. */
const usePatternPlayhead = endTick => {
  const store = useStore();
  const songTick = usePlayheadTick();
  const place = useSharedValue(null);

  useEffect(() => {
    const follow = () =>
      place.set(selectSong(store.getState()) && heardPlace(store.getState()));
    follow();
    return stopAll(onPosition(follow), store.subscribe(follow));
  }, [place, store]);

  return useDerivedValue(() => {
    const here = place.get();
    return here && songTick.get() < here.endTick
      ? Math.max(songTick.get() - here.originTick, 0) % endTick
      : -1;
  });
};

export default usePatternPlayhead;
