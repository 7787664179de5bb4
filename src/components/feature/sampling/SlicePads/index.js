import {clamp, range} from 'lodash-es';
import {ScrollView} from 'react-native';
import useSize from '../../../../hooks/useSize';
import {TOUCH_SIZE, colors} from '../../../../theme';
import Card from '../../../common/Card';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import {pressedState} from '../../../common/Touchable/pressedState';
import styles, {GAP} from './style';

const FEWEST_COLUMNS = 4;

/** Pads get smaller as they get more, and scroll once they are as small as a finger allows. */
const padSize = ({width, height}, count) => {
  const fitting = (room, size) => Math.floor((room + GAP) / (size + GAP));
  const shareOf = (room, parts) => Math.floor((room + GAP) / parts - GAP);
  const columns = clamp(
    Math.ceil(count / Math.max(fitting(height, TOUCH_SIZE), 1)),
    FEWEST_COLUMNS,
    Math.max(fitting(width, TOUCH_SIZE), FEWEST_COLUMNS),
  );
  return {
    width: shareOf(width, columns),
    height: clamp(
      shareOf(height, Math.ceil(count / columns)),
      TOUCH_SIZE,
      shareOf(width, columns),
    ),
  };
};

/** A pad for each slice, which plays and chooses it. */
const SlicePads = ({count, chosen, onPlay}) => {
  const [room, onLayout] = useSize();
  const size = padSize(room, count);
  return (
    <ScrollView
      style={styles.scroller}
      contentContainerStyle={styles.pads}
      onLayout={onLayout}>
      {range(room.width > 0 ? count : 0).map(slice => (
        <Touchable
          key={slice}
          label={`Slice ${slice + 1}`}
          {...pressedState(slice === chosen)}
          onPressIn={() => onPlay(slice)}
          onAccessibilityTap={() => onPlay(slice)}>
          <Card
            variant={slice === chosen ? 'selected' : 'plain'}
            style={[styles.pad, size]}>
            <Label
              variant="heading"
              color={slice === chosen ? colors.selectedText : colors.heading}>
              {slice + 1}
            </Label>
          </Card>
        </Touchable>
      ))}
    </ScrollView>
  );
};

export default SlicePads;
