import {get} from 'lodash-es';
import {DEVICES} from '../devices';
import {withEntry, withFields, withStripFields} from '../song/change';
import {kitOf, slotsOf, stripOf} from '../song/queries';
import {parseParamId} from './address';
import {CONTROLLER_PARAMS} from './controllerParams';
import {PAD_PARAMS} from './padParams';
import {STRIP_PARAMS} from './stripParams';

/**
 * `pluginParams` holds the parameter lists of loaded plug-ins, by slot id. Each of those specs has
 * a `stateValue`: where the plug-in's saved state puts it.
 */
export const paramsOfSlot = (slot, pluginParams) =>
  DEVICES[slot.componentId]?.params ?? pluginParams[slot.id] ?? [];

/** The list that an address picks from, the record that owns it, and how to read a value there. */
const findOwner = (song, trackId, place, pluginParams) => {
  const strip = stripOf(song, trackId);
  switch (strip && place.scope) {
    case 'strip':
      return {specs: STRIP_PARAMS, read: spec => strip[spec.key]};
    case 'midi':
      return {specs: CONTROLLER_PARAMS, read: spec => spec.defaultValue};
    case 'pad': {
      const pad = kitOf(song, trackId)?.pads.find(
        ({note}) => note === place.padNote,
      );
      return pad && {pad, specs: PAD_PARAMS, read: spec => get(pad, spec.path)};
    }
    case 'slot': {
      const slot = slotsOf(song, trackId).find(({id}) => id === place.slotId);
      return (
        slot && {
          slot,
          specs: paramsOfSlot(slot, pluginParams),
          read: spec =>
            slot.params[spec.key] ?? spec.stateValue ?? spec.defaultValue,
        }
      );
    }
    default:
      return undefined;
  }
};

/**
 * What an address names: `{scope, spec, index, value, pad, slot}`, where `index` is the spec's
 * place in its list. Null if it names nothing now, as when its plug-in is missing.
 */
export const resolveParam = (song, {trackId, paramId}, pluginParams = {}) => {
  const place = parseParamId(paramId);
  const owner = findOwner(song, trackId, place, pluginParams);
  const index = owner?.specs.findIndex(({key}) => key === place.key) ?? -1;
  if (index < 0) {
    return null;
  }
  const {specs, read, pad, slot} = owner;
  const spec = specs[index];
  return {scope: place.scope, spec, index, value: read(spec), pad, slot};
};

const padWithValue = (pad, key, value) =>
  key in pad.fx
    ? {...pad, fx: {...pad.fx, [key]: value}}
    : {...pad, [key]: value};

/** Stores a value in real units. Controllers have no stored value, so they change nothing. */
export const withParamValue = (song, {trackId, paramId, value}) => {
  const {scope, key, padNote, slotId} = parseParamId(paramId);
  const kit = kitOf(song, trackId);
  if (scope === 'strip' && stripOf(song, trackId)) {
    return withStripFields(song, trackId, {[key]: value});
  }
  if (scope === 'pad' && kit) {
    const pads = kit.pads.map(pad =>
      pad.note === padNote ? padWithValue(pad, key, value) : pad,
    );
    return withFields(song, 'kits', kit.id, {pads});
  }
  const holder = slotsOf(song, trackId).find(({id}) => id === slotId);
  if (holder && holder.params[key] !== value) {
    const slots = song.slots[trackId].map(slot =>
      slot === holder
        ? {...slot, params: {...slot.params, [key]: value}}
        : slot,
    );
    return withEntry(song, 'slots', trackId, slots);
  }
  return song;
};
