import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {FullWindowOverlay} from 'react-native-screens';
import styles from './style';

/**
 * Draws above everything shown before it, while staying in its owner's React tree. Given
 * `onDismiss` it is modal; otherwise touches pass through wherever it is empty.
 */
const Overlay = ({onDismiss, children}) => (
  <FullWindowOverlay
    unstable_accessibilityContainerViewIsModal={Boolean(onDismiss)}>
    <GestureHandlerRootView
      style={styles.layer}
      onAccessibilityEscape={onDismiss}>
      {children}
    </GestureHandlerRootView>
  </FullWindowOverlay>
);

export default Overlay;
