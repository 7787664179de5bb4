import {useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useViewportGestures from '../../../../hooks/useViewportGestures';
import useWheel from '../../../../hooks/useWheel';
import {AXES} from '../../../../utils/viewport/createTouchRouter';
import styles from './style';
import {TapContext} from './TapContext';
import {touchKeeping} from './touchKeeping';

const WHEEL_PX_TO_DOUBLE = 200;

/**
 * An area that scrolls and zooms a viewport, along `axis`: 'x' for a ruler, 'y' for a column of
 * headers, or 'xy' for the one area whose size is the viewport's own.
 *
 * Handlers get points of the content, `{tick, y, pxPerTick}`: `onTap`, `onLongPress`,
 * `onLongPressLift` (if the finger never moved) and `onDragStart(point, {isHeld, isSideways})`. The
 * last takes the finger by giving `{move, end, cancel}`, and the view then scrolls only at its
 * edges. A drag with no `cancel` is ended instead. `onFingerDown` hears every finger as it lands;
 * if it gives true, nothing else happens until all have lifted, which `onRelease` hears.
 */
const ViewportSurface = ({
  viewport,
  axis = 'xy',
  label,
  style,
  children,
  ...handlers
}) => {
  const axes = AXES[axis];
  const surface = useRef(null);
  const {gesture, tapAt} = useViewportGestures(viewport, axes, handlers);

  useWheel(surface, ({deltaX, deltaY, x, zooms}) => {
    if (zooms) {
      viewport.zoomBy(2 ** (-deltaY / WHEEL_PX_TO_DOUBLE), axes.x * x);
    } else {
      viewport.scrollBy(axes.y ? deltaX : deltaX + deltaY, axes.y * deltaY);
    }
  });

  const measure = ({nativeEvent: {layout}}) => {
    // A hidden screen measures nothing, and should come back as it was.
    if (axis === 'xy' && layout.width > 0) {
      viewport.moveTo({width: layout.width, height: layout.height});
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={surface}
        role="group"
        aria-label={label}
        collapsable={false}
        onLayout={measure}
        {...touchKeeping}
        style={[styles.surface, style]}>
        <TapContext value={tapAt}>{children}</TapContext>
      </View>
    </GestureDetector>
  );
};

export default ViewportSurface;
