import {parseParamId, slotParamId} from '../params/address';

/**
 * A lane as it is on another track, in a list of one. It follows a device to a slot that holds the
 * same kind, in the same place if there is one. If there is none at all, the list is empty.
 */
export const carriedLane = (lane, fromSlots, toSlots) => {
  const {slotId, key} = parseParamId(lane.target.paramId);
  const from = fromSlots.find(({id}) => id === slotId);
  if (!from) {
    return [lane];
  }
  const alike = toSlots.filter(slot => slot.componentId === from.componentId);
  const to = alike.find(slot => slot.position === from.position) ?? alike[0];
  return to
    ? [{...lane, target: {...lane.target, paramId: slotParamId(to.id, key)}}]
    : [];
};
