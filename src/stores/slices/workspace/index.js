import {createSlice} from '@reduxjs/toolkit';
import {songClosed, songOpened} from '../song';

const NOTHING_OPEN = {
  folder: null,
  trackId: null,
  patternId: null,
  clipId: null,
};

/** Where the open song lives, and what the user is working on. None of it is saved or undone. */
const workspace = createSlice({
  name: 'workspace',
  initialState: NOTHING_OPEN,
  reducers: {
    trackChosen: (state, {payload: trackId}) => ({...state, trackId}),
    patternChosen: (state, {payload: {trackId, patternId, clipId = null}}) => ({
      ...state,
      trackId,
      patternId,
      clipId,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(songOpened, (state, {payload: {folder}}) => ({
        ...NOTHING_OPEN,
        folder,
      }))
      .addCase(songClosed, () => NOTHING_OPEN),
});

export const {trackChosen, patternChosen} = workspace.actions;
export default workspace.reducer;
