import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {ScrollView} from 'react-native';
import {useSelector} from 'react-redux';
import {DEVICES} from '../../../../music/devices';
import {playsSamples} from '../../../../music/mixing/instrumentEdits';
import {Component} from '../../../../music/song/components';
import {selectPluginStatus} from '../../../../stores/selectors/plugins';
import IconButton from '../../../common/IconButton';
import MidiOutPanel from '../../midi/MidiOutPanel';
import PluginPanel from '../../plugins/PluginPanel';
import PluginView from '../../plugins/PluginView';
import BuiltInPanel from '../BuiltInPanel';
import PresetBar from '../PresetBar';
import SamplerPanel from '../SamplerPanel';
import styles from './style';

const PluginBody = ({slot, color, isFull, onFullChange}) => {
  const hasInterface = useSelector(
    state => selectPluginStatus(state, slot.id)?.hasInterface,
  );
  const [showsParams, setShowsParams] = useState(false);
  return (
    <>
      <PresetBar slot={slot}>
        {hasInterface && (
          <IconButton
            icon={SlidersHorizontal}
            label="Show parameters"
            selected={showsParams}
            onPress={() => setShowsParams(!showsParams)}
          />
        )}
        <IconButton
          icon={isFull ? Minimize2 : Maximize2}
          label={isFull ? 'Shrink' : 'Fill the screen'}
          onPress={() => onFullChange(!isFull)}
        />
      </PresetBar>
      {hasInterface && !showsParams ? (
        <PluginView slotId={slot.id} style={styles.interface} />
      ) : (
        <PluginPanel stripId={slot.trackId} slotId={slot.id} color={color} />
      )}
    </>
  );
};

/** The face of a device that is working. */
const DeviceBody = ({onLeave, ...props}) => {
  const {slot, color} = props;
  if (playsSamples(slot.componentId)) {
    return (
      <SamplerPanel trackId={slot.trackId} color={color} onLeave={onLeave} />
    );
  }
  if (slot.componentId === Component.midiOut) {
    return (
      <ScrollView>
        <MidiOutPanel trackId={slot.trackId} />
      </ScrollView>
    );
  }
  return DEVICES[slot.componentId] ? (
    <>
      <PresetBar slot={slot} />
      <BuiltInPanel slot={slot} color={color} />
    </>
  ) : (
    <PluginBody {...props} />
  );
};

export default DeviceBody;
