import {View} from 'react-native';
import useParam from '../../../../hooks/useParam';
import styles from './style';

/** Puts a `Control`, such as a knob, on a parameter. A dot marks one that a lane moves. */
const ParamControl = ({Control, trackId, paramId, style, ...props}) => {
  const {spec, value, isAutomated, begin, move, end} = useParam({
    trackId,
    paramId,
  });
  if (!spec) {
    return null;
  }
  return (
    <View style={style}>
      <Control
        spec={spec}
        value={value}
        onBegin={begin}
        onChange={move}
        onEnd={end}
        {...props}
      />
      {isAutomated && <View style={styles.automated} />}
    </View>
  );
};

export default ParamControl;
