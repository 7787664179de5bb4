import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {levelOf, onLevelChange} from '../services/mixing/stripLevels';

/** A shared value that follows a strip's meter, as `levelOf` gives it. It causes no render. */
const useStripLevel = stripId => {
  const level = useSharedValue(levelOf(stripId));
  useEffect(() => {
    const follow = () => level.set(levelOf(stripId));
    follow();
    return onLevelChange(stripId, follow);
  }, [level, stripId]);
  return level;
};

export default useStripLevel;
