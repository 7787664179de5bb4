import {memo} from 'react';
import {View} from 'react-native';
import useStrip from '../../../../hooks/useStrip';
import {sendsOf} from '../../../../music/mixing/stripKinds';
import Card from '../../../common/Card';
import ParamFader from '../../params/ParamFader';
import ParamKnob from '../../params/ParamKnob';
import LevelMeter from '../LevelMeter';
import MasterReadout from '../MasterReadout';
import MuteSolo from '../MuteSolo';
import SlotRack from '../SlotRack';
import NamePlate from './NamePlate';
import ReturnButton from './ReturnButton';
import styles, {EFFECTS_HEIGHT, FRAME_HEIGHT} from './style';

/** `part` is 'all', or where there is no room for that, 'levels' or 'effects'. */
const ChannelStrip = ({stripId, height, part, openSheet}) => {
  const strip = useStrip(stripId);
  if (!strip) {
    return null;
  }
  const {type, name, color} = strip;
  const isMaster = type === 'master';
  const showsEffects = part !== 'levels';
  const faderHeight =
    height - FRAME_HEIGHT - (showsEffects ? EFFECTS_HEIGHT : 0);
  const control = (paramId, role) => ({
    trackId: stripId,
    paramId,
    color,
    accessibilityLabel: `${name} ${role.toLowerCase()}`,
  });
  const renderSend = ({paramId, label}) => (
    <ParamKnob
      key={paramId}
      {...control(paramId, `${label} send`)}
      label={label}
      size={30}
      caption="brief"
      style={styles.send}
    />
  );

  return (
    <Card
      role="group"
      aria-label={`${name} strip`}
      variant={isMaster ? 'selected' : 'plain'}
      style={[styles.strip, {height}]}>
      <NamePlate strip={strip} />
      {showsEffects && <SlotRack strip={strip} openSheet={openSheet} />}
      {showsEffects && isMaster ? (
        <MasterReadout style={styles.readout} />
      ) : (
        <View>
          {showsEffects && (
            <View style={styles.sends}>
              {type === 'return' && (
                <ReturnButton strip={strip} openSheet={openSheet} />
              )}
              {sendsOf(strip).map(renderSend)}
            </View>
          )}
          <ParamKnob {...control('pan', 'pan')} size={34} caption="beside" />
        </View>
      )}
      {part !== 'effects' && (
        <ParamFader {...control('volumeDb', 'volume')} height={faderHeight}>
          <LevelMeter stripId={stripId} />
        </ParamFader>
      )}
      <MuteSolo strip={strip} />
    </Card>
  );
};

export default memo(ChannelStrip);
