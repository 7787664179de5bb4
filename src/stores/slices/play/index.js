import {createSlice} from '@reduxjs/toolkit';
import {songOpened} from '../song';

/** How each track's pads or keys are set up, by track id. It lasts while the song is open. */
const play = createSlice({
  name: 'play',
  initialState: {},
  reducers: {
    playSetupChanged: (state, {payload: {trackId, fields}}) => {
      state[trackId] = {...state[trackId], ...fields};
    },
  },
  extraReducers: builder => builder.addCase(songOpened, () => ({})),
});

export const {playSetupChanged} = play.actions;
export default play.reducer;
