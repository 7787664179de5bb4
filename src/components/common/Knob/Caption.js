import {Pressable} from 'react-native';

/** A tap on a control's words asks for a typed value. Keys and screen readers ask the control. */
const Caption = ({control, ...props}) => (
  <Pressable
    accessible={false}
    tabIndex={-1}
    onPress={control.startTyping}
    {...props}
  />
);

export default Caption;
