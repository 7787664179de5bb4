import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {isEqual, some, sortBy} from 'lodash-es';
import {audibility} from '../../music/routing';
import {inOrder, stripOf} from '../../music/song/queries';
import {selectSong, selectTracks} from '../selector';

const selectBuses = state => selectSong(state).buses;

/** Undefined once the strip is deleted. */
export const selectStrip = (state, stripId) =>
  stripOf(selectSong(state), stripId);

/** Tracks, then groups, then returns. It stays the same list for as long as its ids do. */
export const selectStripIds = createSelector(
  [selectTracks, selectBuses],
  (tracks, buses) =>
    [...tracks, ...sortBy(inOrder(buses), 'type')]
      .filter(({type}) => type !== 'master')
      .map(({id}) => id),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isEqual}},
);

const selectAudibility = createSelector(
  [state => selectSong(state).tracks, selectBuses],
  (tracks, buses) => audibility({tracks, buses}),
  {memoize: lruMemoize},
);

/** False for a strip that is muted, or left out by a solo. */
export const selectIsHeard = (state, stripId) => {
  const strip = selectStrip(state, stripId);
  return Boolean(strip) && selectAudibility(state)(strip).outputOn;
};

export const selectHasSolo = state =>
  some(selectSong(state).tracks, 'solo') || some(selectBuses(state), 'solo');
