import {createSlice} from '@reduxjs/toolkit';

/** What the Sync module last said. */
const sync = createSlice({
  name: 'sync',
  initialState: {peerCount: 0, tempo: null, host: null},
  reducers: {
    syncChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {syncChanged} = sync.actions;
export default sync.reducer;
