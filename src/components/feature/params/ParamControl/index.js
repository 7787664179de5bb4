import {View} from 'react-native';
import useParam from '../../../../hooks/useParam';
import LearnTarget from './LearnTarget';
import styles from './style';

/** Puts a `Control`, such as a knob, on a parameter. A dot marks one that a lane moves. */
const ParamControl = ({Control, trackId, paramId, style, ...props}) => {
  const {spec, value, isAutomated, isLearning, begin, move, end} = useParam({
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
      {isLearning && (
        <LearnTarget
          address={{trackId, paramId}}
          name={props.accessibilityLabel ?? spec.name}
          onPress={() => {
            begin();
            end();
          }}
        />
      )}
    </View>
  );
};

export default ParamControl;
