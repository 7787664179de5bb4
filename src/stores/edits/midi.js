import {
  withLearnedMapping,
  withMappingFields,
  withMidiOut,
  withoutMapping,
} from '../../music/midi/midiEdits';
import {defineEdit} from '../slices/song';

/** Payload: `{portId, portName, channel, cc, trackId, target}`. */
export const mappingLearned = defineEdit('mappingLearned', withLearnedMapping);
/** Payload: `{mappingId, fields}`. */
export const mappingChanged = defineEdit('mappingChanged', withMappingFields);
/** Payload: `{mappingId}`. */
export const mappingRemoved = defineEdit('mappingRemoved', withoutMapping);
/** Payload: `{trackId, midiOut: {portId, portName, channel}}`. */
export const midiOutChosen = defineEdit('midiOutChosen', withMidiOut);
