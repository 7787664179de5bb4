import {isEqual} from 'lodash-es';
import {useEffect, useState} from 'react';
import {useManualGesture} from 'react-native-gesture-handler';
import {noteOff, noteOn} from '../services/livePlay';

/**
 * Gives `{gesture, heldPitches}`. Each finger holds the pitch that `pitchAt({x, y})` gives, if any,
 * and may slide to another. `onPress(pitch)` hears of each once it is sounding.
 */
const useHeldKeys = (trackId, pitchAt, onPress) => {
  const [held] = useState(() => new Map());
  const [heldPitches, setHeldPitches] = useState([]);
  useEffect(
    () => () => {
      held.forEach(({voice}) => noteOff(voice));
      held.clear();
      setHeldPitches([]);
    },
    [held, trackId],
  );

  const release = ({id}) => {
    if (held.has(id)) {
      noteOff(held.get(id).voice);
      held.delete(id);
    }
  };
  const press = finger => {
    const pitch = pitchAt(finger);
    if (pitch !== held.get(finger.id)?.pitch) {
      release(finger);
      if (pitch !== undefined) {
        held.set(finger.id, {pitch, voice: noteOn(trackId, pitch)});
        onPress?.(pitch);
      }
    }
  };
  const forEachFinger =
    act =>
    ({changedTouches}) => {
      changedTouches.forEach(act);
      const pitches = [...held.values()].map(({pitch}) => pitch);
      setHeldPitches(before => (isEqual(before, pitches) ? before : pitches));
    };

  const gesture = useManualGesture({
    runOnJS: true,
    onTouchesDown: forEachFinger(press),
    onTouchesMove: forEachFinger(press),
    onTouchesUp: forEachFinger(release),
    onTouchesCancel: forEachFinger(release),
  });
  return {gesture, heldPitches};
};

export default useHeldKeys;
