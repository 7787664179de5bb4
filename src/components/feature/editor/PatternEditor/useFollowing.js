import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  selectIsPlaying,
  selectIsRecording,
} from '../../../../stores/selectors/transport';

/**
 * Whether pages turn with the playhead, which must never move a note from under a finger: always
 * while recording, and in the roll until it is first touched. `onTouch` takes no touch for itself.
 */
const useFollowing = showsSteps => {
  const isPlaying = useSelector(selectIsPlaying);
  const isRecording = useSelector(selectIsRecording);
  const [wasTouched, setTouched] = useState(false);
  useEffect(() => setTouched(false), [isPlaying]);
  return {
    follows: isRecording || (isPlaying && !showsSteps && !wasTouched),
    onTouch: () => {
      setTouched(isPlaying);
      return false;
    },
  };
};

export default useFollowing;
