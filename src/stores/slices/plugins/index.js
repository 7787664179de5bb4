import {createSlice} from '@reduxjs/toolkit';

const plugins = createSlice({
  name: 'plugins',
  /** `paramsBySlot` holds the parameter list of each loaded plug-in. */
  initialState: {paramsBySlot: {}},
  reducers: {},
});

export default plugins.reducer;
