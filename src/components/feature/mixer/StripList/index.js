import {useCallback, useRef} from 'react';
import {FlatList, View} from 'react-native';
import useLayout from '../../../../hooks/useLayout';
import useWheel from '../../../../hooks/useWheel';
import ChannelStrip from '../ChannelStrip';
import styles, {STRIP_PITCH} from './style';

const SPARE_STRIPS = 3;
const FRAME_MS = 16;

const getItemLayout = (ids, index) => ({
  index,
  length: STRIP_PITCH,
  offset: index * STRIP_PITCH,
});

/** Strips side by side. Only those in view and a few to each side exist, and they are made one a frame. */
const StripList = ({stripIds, height, part, openSheet}) => {
  const {width} = useLayout();
  const frame = useRef(null);
  const list = useRef(null);
  const offset = useRef(0);
  useWheel(frame, ({deltaX, deltaY}) =>
    list.current.scrollToOffset({
      offset: offset.current + deltaX + deltaY,
      animated: false,
    }),
  );
  const renderItem = useCallback(
    ({item}) => (
      <View style={styles.cell}>
        <ChannelStrip
          stripId={item}
          height={height}
          part={part}
          openSheet={openSheet}
        />
      </View>
    ),
    [height, part, openSheet],
  );
  return (
    <View ref={frame} style={styles.frame}>
      <FlatList
        ref={list}
        horizontal
        keyboardShouldPersistTaps="handled"
        data={stripIds}
        keyExtractor={String}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        initialNumToRender={4}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={FRAME_MS}
        windowSize={1 + (2 * SPARE_STRIPS * STRIP_PITCH) / width}
        showsHorizontalScrollIndicator={false}
        onScroll={({nativeEvent}) =>
          (offset.current = nativeEvent.contentOffset.x)
        }
      />
    </View>
  );
};

export default StripList;
