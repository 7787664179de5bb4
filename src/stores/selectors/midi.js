import {createSelector} from '@reduxjs/toolkit';
import {sortBy} from 'lodash-es';
import {selectSettings} from '../selector';

const NEW_PORT = {enabled: true, routes: {}, sendsClock: false};

export const selectMidiAccess = state => state.midi.access;
export const selectIsLearning = state => state.midi.learning;
export const selectLearnAddress = state => state.midi.learnAddress;

/** The connected ports by name, each with the user's settings for it. */
export const selectPorts = createSelector(
  [state => state.midi.ports, state => selectSettings(state).midiPorts],
  (ports, saved) =>
    sortBy(Object.values(ports), 'name').map(port => ({
      ...NEW_PORT,
      ...saved[port.portId],
      ...port,
    })),
);

const selectPortsGoing = direction =>
  createSelector([selectPorts], ports =>
    ports.filter(port => port.direction === direction),
  );

export const selectInputs = selectPortsGoing('input');
export const selectOutputs = selectPortsGoing('output');
