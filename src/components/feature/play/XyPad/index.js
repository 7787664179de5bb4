import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import useXyAxis from '../../../../hooks/play/useXyAxis';
import useSize from '../../../../hooks/useSize';
import {colors} from '../../../../theme';
import {newId} from '../../../../utils/newId';
import Card from '../../../common/Card';
import GradientFill from '../../../common/GradientFill';
import IconButton from '../../../common/IconButton';
import Label from '../../../common/Label';
import styles, {PUCK_SIZE} from './style';

/** The ends of both axes lie this far inside the card, where the puck is still whole. */
const MARGIN = PUCK_SIZE / 2 + 4;

const HALO = [
  [0, colors.ember, 0.5],
  [1, colors.ember, 0],
];
const halo = (
  <GradientFill
    radial
    stops={HALO}
    cx={0.5}
    cy={0.5}
    r={0.5}
    style={styles.halo}
  />
);

const GUIDES = ['25%', '50%', '75%']
  .flatMap(share => [
    [styles.upright, {left: share}],
    [styles.level, {top: share}],
  ])
  .map((line, at) => <View key={at} style={[line, styles.guide]} />);

const AxisReading = ({axis, icon: Icon, style}) => (
  <View style={[styles.axis, style]}>
    <Icon size={12} color={colors.secondary} />
    <Label
      variant="micro"
      color={colors.text}
      lines={1}
      style={styles.axisName}>
      {axis.name}
    </Label>
    <Label variant="micro" style={styles.value}>
      {axis.text}
    </Label>
  </View>
);

/** One finger on two parameters of a track, in one undo step.  */
const XyPad = ({trackId, xParamId, yParamId, onChoose}) => {
  const [size, onLayout] = useSize();
  const across = useXyAxis({trackId, paramId: xParamId});
  const up = useXyAxis({trackId, paramId: yParamId});
  const width = size.width - 2 * MARGIN;
  const height = size.height - 2 * MARGIN;

  const follow = ({x, y}) => {
    across.moveTo((x - MARGIN) / width);
    up.moveTo(1 - (y - MARGIN) / height);
  };
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: finger => {
      const gestureId = newId();
      across.begin(gestureId);
      up.begin(gestureId);
      follow(finger);
    },
    onUpdate: follow,
    onFinalize: () => {
      across.end();
      up.end();
    },
  });

  const translateX = MARGIN + across.travel * width;
  const translateY = MARGIN + (1 - up.travel) * height;
  return (
    <Card style={styles.card}>
      <GestureDetector gesture={drag}>
        <View
          role="group"
          aria-label="XY pad"
          collapsable={false}
          style={[StyleSheet.absoluteFill, styles.field]}
          onLayout={onLayout}>
          {GUIDES}
          <View style={[styles.upright, {transform: [{translateX}]}]} />
          <View style={[styles.level, {transform: [{translateY}]}]} />
          <View
            style={[styles.spot, {transform: [{translateX}, {translateY}]}]}>
            {halo}
            <View style={styles.puck} />
          </View>
        </View>
      </GestureDetector>
      <AxisReading axis={up} icon={MoveVertical} style={styles.yName} />
      <AxisReading axis={across} icon={MoveHorizontal} style={styles.xName} />
      <IconButton
        icon={Settings2}
        size={16}
        color={colors.secondary}
        label="Choose the XY pad's parameters"
        style={styles.choose}
        onPress={onChoose}
      />
    </Card>
  );
};

export default memo(XyPad);
