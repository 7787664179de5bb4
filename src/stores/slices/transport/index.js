import {createSlice} from '@reduxjs/toolkit';

/** The playhead is not here: it moves too fast for the store. */
const transport = createSlice({
  name: 'transport',
  initialState: {
    /** True during a count-in too. */
    playing: false,
    countingIn: false,
    recording: false,
    /** Until the recording ends, the song plays on past the loop's end. */
    loopSuspended: false,
    /** The tempo of sync peers or of a host app while it rules, else null. */
    sharedTempo: null,
  },
  reducers: {
    transportChanged: (state, {payload}) => {
      Object.assign(state, payload);
      state.countingIn &&= state.playing;
      state.recording &&= state.playing;
      state.loopSuspended &&= state.recording;
    },
  },
});

export const {transportChanged} = transport.actions;
export default transport.reducer;
