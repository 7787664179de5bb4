import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {songClosed, songOpened} from '../song';

const midi = createSlice({
  name: 'midi',
  initialState: {
    /** What `Midi.open` gave, or null before it has. */
    access: null,
    /** The connected ports, by port id. */
    ports: {},
    learning: false,
    /** The control that waits for a hardware knob. */
    learnAddress: null,
  },
  reducers: {
    midiOpened: (state, {payload: {access, ports}}) => {
      state.access = access;
      state.ports = Object.fromEntries(ports.map(port => [port.portId, port]));
    },
    portConnected: (state, {payload: port}) => {
      state.ports[port.portId] = port;
    },
    portDisconnected: (state, {payload: port}) => {
      delete state.ports[port.portId];
    },
    learnSwitched: (state, {payload: learning}) => ({
      ...state,
      learning,
      learnAddress: null,
    }),
    learnTargetChosen: (state, {payload: learnAddress}) => ({
      ...state,
      learnAddress,
    }),
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(songOpened, songClosed), state => ({
      ...state,
      learning: false,
      learnAddress: null,
    })),
});

export const {
  midiOpened,
  portConnected,
  portDisconnected,
  learnSwitched,
  learnTargetChosen,
} = midi.actions;
export default midi.reducer;
