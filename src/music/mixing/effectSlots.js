/** Where a strip's effects sit. They fill its slots from the top, but the master's last is apart. */
import {EFFECT_SLOTS} from '../limits';
import {slotsOf} from '../song/queries';
import {MASTER_ID, SOURCE_POSITION} from '../song/records';

export const LAST_POSITION = EFFECT_SLOTS - 1;

export const isAfterFader = ({trackId, position}) =>
  trackId === MASTER_ID && position === LAST_POSITION;

export const isEffect = ({position}) => position !== SOURCE_POSITION;

export const slotOf = (song, {stripId, slotId}) =>
  slotsOf(song, stripId).find(({id}) => id === slotId);

const isInLine = slot => isEffect(slot) && !isAfterFader(slot);

/** Moves effects up into the empty slots above them, which does not change the sound. */
export const withoutGaps = slots => {
  const line = slots.filter(isInLine);
  return slots.map(slot =>
    isInLine(slot) && slot.position !== line.indexOf(slot)
      ? {...slot, position: line.indexOf(slot)}
      : slot,
  );
};

/** Where one more effect would go, or null if the slots are full. */
export const nextPosition = slots =>
  slots.filter(isEffect).length < EFFECT_SLOTS
    ? slots.filter(isInLine).length
    : null;

/** "Keys · slot 4". */
export const placeName = ({id, name, type}, position) => {
  if (position === SOURCE_POSITION) {
    return `${name} · ${type === 'return' ? 'return' : 'instrument'}`;
  }
  return isAfterFader({trackId: id, position})
    ? `${name} · after the fader`
    : `${name} · slot ${position + 1}`;
};
