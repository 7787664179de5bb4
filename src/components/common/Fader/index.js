import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import useUprightDrag from '../../../hooks/useUprightDrag';
import useValueControl from '../../../hooks/useValueControl';
import {valueToTravel} from '../../../music/params/spec';
import {colors} from '../../../theme';
import Caption from '../Knob/Caption';
import Label from '../Label';
import ValueSheet from '../ValueSheet';
import styles, {CAPTION_HEIGHT, CAP_HEIGHT, CAP_WIDTH} from './style';

const MARKS_DB = [6, -6, -12, -24, -36, -48, -70];
const MIDDLE = CAP_WIDTH / 2;

const drawRail = (spec, height) => {
  const markAt = (value, reach) => {
    const y =
      CAP_HEIGHT / 2 + (1 - valueToTravel(value, spec)) * (height - CAP_HEIGHT);
    return `M${MIDDLE - reach} ${Math.round(y) - 0.5}h${2 * reach}`;
  };
  return (
    <Svg width={CAP_WIDTH} height={height}>
      <Path
        d={MARKS_DB.map(db => markAt(db, 11)).join('')}
        stroke={colors.outline}
      />
      <Path d={markAt(spec.defaultValue, 16)} stroke={colors.secondary} />
      <Path
        d={`M${MIDDLE} 4V${height - 4}`}
        stroke={colors.screen}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
};

/**
 * An upright level control that takes the props of `useValueControl`. It moves from wherever it is
 * touched, with no jump. `children`, such as a meter, stand beside the rail.
 */
const Fader = ({height, color = colors.amber, children, style, ...props}) => {
  const {spec} = props;
  const control = useValueControl(props);
  const railHeight = height - CAPTION_HEIGHT;
  const length = railHeight - CAP_HEIGHT;
  const drag = useUprightDrag(control, length);
  const rail = useMemo(() => drawRail(spec, railHeight), [spec, railHeight]);
  const cap = {
    transform: [{translateY: (1 - control.travel) * length}],
    backgroundColor: control.isHeld ? color : colors.heading,
  };

  return (
    <>
      <GestureDetector gesture={drag} touchAction="pan-x">
        <View style={style} {...control.accessibility}>
          <View style={styles.body}>
            <View>
              {rail}
              <View style={[styles.cap, cap]}>
                <View style={styles.capLine} />
              </View>
            </View>
            {children}
          </View>
          <Caption control={control}>
            <Label
              variant="value"
              center
              color={control.isHeld ? colors.selectedText : colors.text}
              style={styles.caption}>
              {control.text}
            </Label>
          </Caption>
        </View>
      </GestureDetector>
      {control.typing && <ValueSheet {...control.typing} />}
    </>
  );
};

export default Fader;
