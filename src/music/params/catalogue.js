/** A strip's parameters by name, for choosing among them. */
import {slotName} from '../mixing/deviceCatalogue';
import {sendsOf} from '../mixing/stripKinds';
import {padName} from '../notes/rows';
import {kitOf, slotsOf, sourceSlotOf, stripOf} from '../song/queries';
import {controllerParamId, padParamId, slotParamId} from './address';
import {CONTROLLER_PARAMS} from './controllerParams';
import {PAD_PARAMS} from './padParams';
import {paramsOfSlot, resolveParam} from './resolve';
import {SENDS, STRIP_PARAMS} from './stripParams';

/** `{title, params: [{paramId, spec}]}` for the strip, each device, each pad, and MIDI. */
export const paramGroups = (song, trackId, pluginParams) => {
  const group = (title, specs, idOf) => ({
    title,
    params: specs.map(spec => ({paramId: idOf(spec.key), spec})),
  });
  const sendIds = sendsOf(stripOf(song, trackId)).map(send => send.paramId);
  const stripParams = STRIP_PARAMS.filter(
    spec => !SENDS.includes(spec) || sendIds.includes(spec.key),
  );
  const hasInstrument = trackId in song.tracks && sourceSlotOf(song, trackId);
  return [
    group('Mixer', stripParams, key => key),
    ...slotsOf(song, trackId).map(slot =>
      group(slotName(slot), paramsOfSlot(slot, pluginParams), key =>
        slotParamId(slot.id, key),
      ),
    ),
    ...(kitOf(song, trackId)?.pads ?? []).map((pad, index, pads) =>
      group(padName(pad, song.samples, pads), PAD_PARAMS, key =>
        padParamId(pad.note, key),
      ),
    ),
    group(
      'MIDI controllers',
      hasInstrument ? CONTROLLER_PARAMS : [],
      controllerParamId,
    ),
  ].filter(({params}) => params.length > 0);
};

/** Such as "Volume", "Kick Pitch" or "Glaze Cutoff". Null if the address names nothing now. */
export const paramName = (song, address, pluginParams) => {
  const found = resolveParam(song, address, pluginParams);
  if (!found) {
    return null;
  }
  const {spec, pad, slot} = found;
  const owner = pad
    ? padName(pad, song.samples, kitOf(song, address.trackId).pads)
    : slot && slotName(slot);
  return owner ? `${owner} ${spec.name}` : spec.name;
};
