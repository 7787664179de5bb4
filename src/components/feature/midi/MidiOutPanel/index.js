import Unplug from 'lucide-react-native/icons/unplug';
import {useDispatch, useSelector} from 'react-redux';
import {sourceSlotOf} from '../../../../music/song/queries';
import {midiOutChosen} from '../../../../stores/edits/midi';
import {selectSong} from '../../../../stores/selector';
import {
  selectMidiAccess,
  selectOutputs,
} from '../../../../stores/selectors/midi';
import {colors} from '../../../../theme';
import Row from '../../../common/Row';
import Section from '../../../common/Section';
import AccessRow from '../AccessRow';
import ChannelField from '../ChannelField';
import PortChoices from '../PortChoices';

/** Chooses the port and channel that a MIDI Out track plays. */
const MidiOutPanel = ({trackId}) => {
  const dispatch = useDispatch();
  const outputs = useSelector(selectOutputs);
  const hasAccess = useSelector(selectMidiAccess) === 'granted';
  const midiOut = useSelector(
    state => sourceSlotOf(selectSong(state), trackId)?.midiOut,
  );
  const isLost =
    midiOut && !outputs.some(({portId}) => portId === midiOut.portId);
  const change = fields =>
    dispatch(
      midiOutChosen({trackId, midiOut: {channel: 0, ...midiOut, ...fields}}),
    );

  return (
    <Section title="Output">
      {!hasAccess && <AccessRow />}
      {hasAccess && (isLost || outputs.length === 0) && (
        <Row
          icon={Unplug}
          color={colors.hot}
          variant="warning"
          title={
            isLost
              ? `${midiOut.portName ?? 'Its port'} is disconnected`
              : 'No MIDI outputs'
          }
          subtitle="Plug in the gear that this track should play"
        />
      )}
      <PortChoices
        ports={outputs}
        chosenId={midiOut?.portId}
        onChoose={change}
      />
      {midiOut && (
        <ChannelField
          channel={midiOut.channel}
          onChange={channel => change({channel})}
        />
      )}
    </Section>
  );
};

export default MidiOutPanel;
