import {createSlice} from '@reduxjs/toolkit';

/** What is known of third-party plug-ins while the app runs. Their saved state is in the song. */
const plugins = createSlice({
  name: 'plugins',
  initialState: {installed: null, statusBySlot: {}, paramsBySlot: {}},
  reducers: {
    pluginsListed: (state, {payload}) => {
      state.installed = payload;
    },
    pluginStatusChanged: (state, {payload: {slotId, params, ...status}}) => {
      state.statusBySlot[slotId] = status;
      if (params) {
        state.paramsBySlot[slotId] = params;
      } else {
        delete state.paramsBySlot[slotId];
      }
    },
    pluginDropped: (state, {payload: slotId}) => {
      delete state.statusBySlot[slotId];
      delete state.paramsBySlot[slotId];
    },
  },
});

export const {pluginsListed, pluginStatusChanged, pluginDropped} =
  plugins.actions;
export default plugins.reducer;
