import {isMatch} from 'lodash-es';
import {withEntry} from '../song/change';
import {idsFrom} from '../song/ids';
import {slotsOf, sourceSlotOf} from '../song/queries';
import {makeMidiMapping} from '../song/records';

/** Learning frees the knob from its old control, and the control from its old knob. */
export const withLearnedMapping = (song, {idSeed, ...fields}) => {
  const {portId, channel, cc, trackId, target} = fields;
  const kept = song.midiMappings.filter(
    other =>
      !isMatch(other, {portId, channel, cc}) &&
      !isMatch(other, {trackId, target}),
  );
  const mapping = makeMidiMapping({id: idsFrom(idSeed)(), ...fields});
  return {...song, midiMappings: [...kept, mapping]};
};

export const withMappingFields = (song, {mappingId, fields}) => ({
  ...song,
  midiMappings: song.midiMappings.map(mapping =>
    mapping.id === mappingId ? {...mapping, ...fields} : mapping,
  ),
});

export const withoutMapping = (song, {mappingId}) => ({
  ...song,
  midiMappings: song.midiMappings.filter(({id}) => id !== mappingId),
});

export const withMidiOut = (song, {trackId, midiOut}) =>
  withEntry(
    song,
    'slots',
    trackId,
    slotsOf(song, trackId).map(slot =>
      slot === sourceSlotOf(song, trackId) ? {...slot, midiOut} : slot,
    ),
  );
