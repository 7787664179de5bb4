import {invert} from 'lodash-es';
import {paramsOfSlot} from '../../music/params/resolve';
import {Component, isBuiltIn} from '../../music/song/components';
import {slotsOf} from '../../music/song/queries';
import {SOURCE_POSITION} from '../../music/song/records';

const KINDS = invert(Component);

/** The devices that a strip runs. A frozen track runs only the player of its rendered audio. */
const devicesOf = (song, strip) => {
  const isTrack = strip.id in song.tracks;
  const slotted = (strip.frozen ? [] : slotsOf(song, strip.id)).map(slot => ({
    key: `${slot.componentId} ${slot.id}`,
    kind: KINDS[slot.componentId] ?? 'plugin',
    role:
      isTrack && slot.position === SOURCE_POSITION ? 'instrument' : 'effect',
    slot,
  }));
  return strip.frozen || strip.type === 'audio'
    ? [{key: 'clips', kind: 'clips', role: 'instrument'}, ...slotted]
    : slotted;
};

/** Keeps one strip's devices, and their parameters, in the engine. */
export const createDeviceFeed = (engine, stripId) => {
  let held = [];

  const create = ({kind, role, slot}) => {
    const node = engine.nodes.claim({role, stripId, slotId: slot?.id});
    engine.send('createDevice', {node, kind});
    return node;
  };

  const destroy = ({node}) => {
    engine.send('destroyNode', {node});
    engine.nodes.release(node);
  };

  const sendParams = (node, slot, before) =>
    paramsOfSlot(slot, {}).forEach(({key, defaultValue}, index) => {
      const value = slot.params[key] ?? defaultValue;
      if (!before || value !== (before.params[key] ?? defaultValue)) {
        engine.send('setParam', {node, index, value});
      }
    });

  return {
    /** Gives the devices, in order, each as `{node, role, slot}`. */
    update: (song, strip) => {
      const wanted = devicesOf(song, strip);
      held
        .filter(({key}) => !wanted.some(device => device.key === key))
        .forEach(destroy);
      held = wanted.map(device => {
        const before = held.find(({key}) => key === device.key);
        const node = before?.node ?? create(device);
        const {slot} = device;
        if (
          slot?.params !== before?.slot?.params &&
          isBuiltIn(slot.componentId)
        ) {
          sendParams(node, slot, before?.slot);
        }
        return {...device, node};
      });
      return held;
    },
    destroy: () => held.forEach(destroy),
  };
};
