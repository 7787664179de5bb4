import {useCallback, useState} from 'react';

/** Gives `[{width, height}, onLayout]`. The size is 0 by 0 until the view is first laid out. */
const useSize = () => {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    const {width, height} = layout;
    // A browser reports a covered screen as having no size; it comes back with the one it had.
    const isCovered = width === 0 && height === 0;
    setSize(before =>
      isCovered || (before.width === width && before.height === height)
        ? before
        : {width, height},
    );
  }, []);
  return [size, onLayout];
};

export default useSize;
