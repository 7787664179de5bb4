import {partition} from 'lodash-es';
import {slotRows} from '../../music/performance/slotGrid';
import {selectSong} from '../../stores/selector';
import {liveEngine} from '../AudioEngine';
import {launchPatterns, stopTracks} from '../transport/launching';

/** Tracks with nothing in the column fall silent, so that it always sounds the same. */
export const launchColumn = column => (dispatch, getState) => {
  const [filled, empty] = partition(
    slotRows(selectSong(getState())).filter(({track}) => !track.frozen),
    ({slots}) => slots.has(column),
  );
  liveEngine.batch(() => {
    dispatch(stopTracks(empty.map(({track}) => track.id)));
    dispatch(launchPatterns(filled.map(({slots}) => slots.get(column).id)));
  });
};
