import {useEffect, useState} from 'react';
import {View} from 'react-native';

/** Holds its children's place for some frames, so that no one frame has to make a whole strip. */
const Later = ({frames, height, children}) => {
  const [framesLeft, setFramesLeft] = useState(frames);
  useEffect(() => {
    if (framesLeft > 0) {
      const request = requestAnimationFrame(() =>
        setFramesLeft(framesLeft - 1),
      );
      return () => cancelAnimationFrame(request);
    }
  }, [framesLeft]);
  return <View style={{height}}>{framesLeft === 0 && children}</View>;
};

export default Later;
