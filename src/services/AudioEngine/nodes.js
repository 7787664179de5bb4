import {MAX_NODES} from './protocol/mixer';

/**
 * The numbers by which one engine knows strips and devices. The mixer's feed keeps them; everyone
 * else looks them up, and gets 0 for what the engine does not hold.
 */
export const createNodes = () => {
  const owners = new Map();
  const nodesByRole = {
    strip: new Map(),
    slot: new Map(),
    instrument: new Map(),
  };
  let last = 0;

  const namesOf = ({stripId, slotId, role}) =>
    [
      role !== 'effect' && [nodesByRole[role], stripId],
      slotId && [nodesByRole.slot, slotId],
    ].filter(Boolean);

  return {
    strip: stripId => nodesByRole.strip.get(stripId) ?? 0,
    slot: slotId => nodesByRole.slot.get(slotId) ?? 0,
    /** A track's sound source, which for an audio or frozen track is its clip player. */
    instrument: trackId => nodesByRole.instrument.get(trackId) ?? 0,
    /** `{role: 'strip' | 'instrument' | 'effect', stripId, slotId}`, or undefined. */
    owner: node => owners.get(node),

    /** Numbers go round, so a late report never names a newer node. */
    claim: owner => {
      do {
        last = (last % (MAX_NODES - 1)) + 1;
      } while (owners.has(last));
      owners.set(last, owner);
      namesOf(owner).forEach(([nodes, id]) => nodes.set(id, last));
      return last;
    },
    release: node => {
      namesOf(owners.get(node))
        .filter(([nodes, id]) => nodes.get(id) === node)
        .forEach(([nodes, id]) => nodes.delete(id));
      owners.delete(node);
    },
    clear: () =>
      [owners, ...Object.values(nodesByRole)].forEach(map => map.clear()),
  };
};
