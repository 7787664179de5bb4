import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../../../theme';
import {RACK_HEIGHT} from '../SlotRack/style';

const BORDERS = 2;
export const SENDS_HEIGHT = 52;
const SHORTEST_FADER = 120;

/** Two buttons wide. */
export const STRIP_WIDTH = 2 * TOUCH_SIZE + BORDERS;
/** The name, the pan knob and the switches. */
export const FRAME_HEIGHT = 3 * TOUCH_SIZE + BORDERS;
export const EFFECTS_HEIGHT = RACK_HEIGHT + SENDS_HEIGHT;
export const SHORTEST_WHOLE_STRIP =
  FRAME_HEIGHT + EFFECTS_HEIGHT + SHORTEST_FADER;

export default StyleSheet.create({
  strip: {width: STRIP_WIDTH, padding: 0, justifyContent: 'space-between'},
  head: {height: TOUCH_SIZE, padding: 6},
  plate: {
    flex: 1,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  title: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3},
  name: {fontSize: 12, lineHeight: 15, flexShrink: 1},
  note: {fontSize: 10, lineHeight: 12, maxWidth: '100%'},
  sends: {
    height: SENDS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  send: {width: TOUCH_SIZE},
  ownEffect: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  readout: {height: SENDS_HEIGHT + TOUCH_SIZE},
});
