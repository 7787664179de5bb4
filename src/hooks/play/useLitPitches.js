import {useEffect} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {onSoundingPitches} from '../../services/livePlay';

/** The pitches that fingers hold or the engine plays on the current track, as a shared value. */
const useLitPitches = heldPitches => {
  const held = useSharedValue([]);
  const sounding = useSharedValue([]);
  useEffect(() => held.set(heldPitches), [held, heldPitches]);
  useEffect(() => {
    sounding.set([]);
    return onSoundingPitches(pitches => sounding.set(pitches));
  }, [sounding]);
  return useDerivedValue(() => held.value.concat(sounding.value));
};

export default useLitPitches;
