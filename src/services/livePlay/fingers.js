import {express, noteOff, noteOn} from '.';

/**
 * The notes that fingers hold on one track. A finger is `{id, x, y}`, and the rules say what it does:
 *
 *   pitchAt(finger)              the pitch under it, if any
 *   velocityAt(finger)           optional
 *   glides                       whether sliding onto another pitch plays that one
 *   expressionOf(pitch, {dx, dy})  if given, moving shapes the note instead
 *   onPress(pitch)               optional; called once the note is on its way to the engine
 */
export const createFingers = trackId => {
  const held = new Map();

  const silence = id => {
    const voice = held.get(id)?.voice;
    if (voice) {
      noteOff(voice);
    }
  };

  const land = (finger, {pitchAt, velocityAt, onPress}) => {
    silence(finger.id);
    const pitch = pitchAt(finger);
    const voice =
      pitch !== undefined && noteOn(trackId, pitch, velocityAt?.(finger));
    held.set(finger.id, {x: finger.x, y: finger.y, pitch, voice});
    if (voice) {
      onPress?.(pitch);
    }
  };

  const move = (finger, rules) => {
    const hold = held.get(finger.id);
    if (hold?.voice && rules.expressionOf) {
      express(
        hold.voice,
        rules.expressionOf(hold.pitch, {
          dx: finger.x - hold.x,
          dy: finger.y - hold.y,
        }),
      );
    } else if (hold && rules.glides && rules.pitchAt(finger) !== hold.pitch) {
      land(finger, rules);
    }
  };

  const lift = ({id}) => {
    silence(id);
    held.delete(id);
  };

  return {
    land,
    move,
    lift,
    liftAll: () => [...held.keys()].forEach(id => lift({id})),
    pitches: () =>
      [...held.values()].filter(hold => hold.voice).map(hold => hold.pitch),
  };
};
