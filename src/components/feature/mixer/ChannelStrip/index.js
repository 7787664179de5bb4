import {memo} from 'react';
import {View} from 'react-native';
import useStrip from '../../../../hooks/useStrip';
import {colors} from '../../../../theme';
import Card from '../../../common/Card';
import Label from '../../../common/Label';
import ParamFader from '../../params/ParamFader';
import ParamKnob from '../../params/ParamKnob';
import LevelMeter from '../LevelMeter';
import MuteSolo from '../MuteSolo';
import styles, {FRAME_HEIGHT} from './style';

const ChannelStrip = ({stripId, height}) => {
  const strip = useStrip(stripId);
  if (!strip) {
    return null;
  }
  const {type, name, color} = strip;
  const control = (paramId, role) => ({
    trackId: stripId,
    paramId,
    color,
    accessibilityLabel: `${name} ${role}`,
  });

  return (
    <Card
      role="group"
      aria-label={`${name} strip`}
      variant={type === 'master' ? 'selected' : 'plain'}
      style={[styles.strip, {height}]}>
      <View style={styles.head}>
        <View style={[styles.plate, {backgroundColor: color}]}>
          <Label
            variant="control"
            color={colors.onAccent}
            lines={1}
            style={styles.name}>
            {name}
          </Label>
        </View>
      </View>
      <ParamKnob {...control('pan', 'pan')} size={34} caption="beside" />
      <ParamFader
        {...control('volumeDb', 'volume')}
        height={height - FRAME_HEIGHT}>
        <LevelMeter stripId={stripId} />
      </ParamFader>
      <MuteSolo strip={strip} />
    </Card>
  );
};

export default memo(ChannelStrip);
