/** Selectors that every area shares. Those that read the song need one to be open. */
import {createSelector} from '@reduxjs/toolkit';
import {minBy} from 'lodash-es';
import {inOrder} from '../music/song/queries';

export const selectSettings = state => state.settings;
export const selectFolder = state => state.workspace.folder;
export const selectPluginParams = state => state.plugins.paramsBySlot;

/** Null while no song is open. */
export const selectSong = state => state.song.present;
export const selectCanUndo = state => state.song.past.length > 0;
export const selectCanRedo = state => state.song.future.length > 0;

export const selectProject = state => selectSong(state).project;

export const selectTracks = createSelector(
  [state => selectSong(state).tracks],
  inOrder,
);

/** The chosen track, or the first if that is gone; null in a song with none. */
export const selectCurrentTrack = state =>
  selectSong(state).tracks[state.workspace.trackId] ??
  selectTracks(state)[0] ??
  null;

/** The chosen pattern if it is the current track's, else that track's first; or null. */
export const selectCurrentPattern = createSelector(
  [
    state => selectSong(state).patterns,
    state => selectCurrentTrack(state)?.id,
    state => state.workspace.patternId,
  ],
  (patterns, trackId, patternId) => {
    const isOnTrack = pattern => pattern?.trackId === trackId;
    const chosen = patterns[patternId];
    return chosen && isOnTrack(chosen)
      ? chosen
      : (minBy(Object.values(patterns).filter(isOnTrack), 'slotIndex') ?? null);
  },
);
