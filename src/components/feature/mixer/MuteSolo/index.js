import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {stripMuted, stripSoloed} from '../../../../stores/edits/mixing';
import {selectIsHeard} from '../../../../stores/selectors/mixing';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import {pressedState} from '../../../common/Touchable/pressedState';
import LearnSwitch from '../../midi/LearnSwitch';
import styles from './style';

const Latch = ({id, stripId, text, isOn, isImplied, color, ...press}) => (
  <LearnSwitch id={id} trackId={stripId} style={styles.half}>
    <Touchable style={styles.target} {...pressedState(isOn)} {...press}>
      <View
        style={[
          styles.key,
          isImplied && [styles.implied, {borderColor: color}],
          isOn && {backgroundColor: color},
        ]}>
        <Label
          variant="control"
          color={isOn ? colors.onAccent : colors.secondary}>
          {text}
        </Label>
      </View>
    </Touchable>
  </LearnSwitch>
);

/** A strip's two switches. Mute gets a dashed edge while another strip's solo silences this one. */
const MuteSolo = ({
  strip: {id: stripId, type, name, mute, solo},
  inWords,
  style,
}) => {
  const dispatch = useDispatch();
  const isHeard = useSelector(state => selectIsHeard(state, stripId));
  return (
    <View style={[styles.pair, style]}>
      <Latch
        id="mute"
        stripId={stripId}
        label={`Mute ${name}`}
        text={inWords ? 'Mute' : 'M'}
        color={colors.hot}
        isOn={mute}
        isImplied={!isHeard && !mute}
        onPress={() => dispatch(stripMuted({stripId, mute: !mute}))}
      />
      {type !== 'master' && (
        <Latch
          id="solo"
          stripId={stripId}
          label={`Solo ${name}`}
          text={inWords ? 'Solo' : 'S'}
          color={colors.sky}
          isOn={solo}
          onPress={() => dispatch(stripSoloed({stripId, solo: !solo}))}
        />
      )}
    </View>
  );
};

export default MuteSolo;
