import {useNavigation} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {colors} from '../../../theme';
import Backdrop from '../Backdrop';
import ScreenTitle from '../ScreenTitle';
import styles from './style';

/**
 * A screen with a way back and no dock. Its children scroll in a column above `footer`, or with
 * `fixed` fill the room themselves.
 */
const ListFrame = ({
  title,
  subtitle,
  action,
  footer,
  glow,
  fixed,
  onBack,
  children,
}) => {
  const navigation = useNavigation();
  return (
    <Backdrop glow={glow}>
      <View style={styles.header}>
        <ScreenTitle
          title={title}
          subtitle={subtitle}
          // Grey would be lost where the band of glow crosses a low screen's header.
          subtitleColor={colors.heading}
          onBack={onBack ?? navigation.goBack}
        />
        {action}
      </View>
      {fixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </Backdrop>
  );
};

export default ListFrame;
