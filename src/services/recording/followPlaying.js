import {onPlayed} from '../livePlay';

/**
 * Gathers played events into key presses, `{on, expression, off}`. `onPress` gets each as its key
 * goes down, and the rest of it is filled in as it happens.
 */
export const followPlaying = ({onPress, onController}) => {
  const held = new Map();
  return onPlayed(event => {
    const key = `${event.trackId} ${event.id}`;
    if (event.kind === 'controller') {
      onController(event);
    } else if (event.kind === 'noteOn') {
      held.set(key, {on: event, expression: [], off: null});
      onPress(held.get(key));
    } else if (event.kind === 'expression') {
      held.get(key)?.expression.push(event);
    } else if (held.has(key)) {
      held.get(key).off = event;
      held.delete(key);
    }
  });
};
