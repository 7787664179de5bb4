import {useDispatch, useSelector} from 'react-redux';
import {isSwitch} from '../../../../music/midi/switches';
import {param} from '../../../../music/params/spec';
import {mappingChanged} from '../../../../stores/edits/midi';
import {selectInputs} from '../../../../stores/selectors/midi';
import Section from '../../../common/Section';
import Sheet from '../../../common/Sheet';
import ToggleRow from '../../../common/ToggleRow';
import ValueSlider from '../../../common/ValueSlider';
import ChannelField from '../ChannelField';
import PortChoices from '../PortChoices';

/** Higher numbers are channel mode messages. */
const CC = param({
  key: 'cc',
  name: 'CC',
  min: 0,
  max: 119,
  defaultValue: 1,
  curve: 'stepped',
});

const MappingSheet = ({mapping, ...sheet}) => {
  const dispatch = useDispatch();
  const inputs = useSelector(selectInputs);
  const change = (fields, gestureId) =>
    dispatch(mappingChanged({mappingId: mapping.id, fields}, gestureId));
  return (
    <Sheet {...sheet}>
      <ValueSlider
        spec={CC}
        value={mapping.cc}
        onChange={(cc, gestureId) => change({cc}, gestureId)}
      />
      <ChannelField
        channel={mapping.channel}
        onChange={channel => change({channel})}
      />
      {!isSwitch(mapping.target) && (
        <ToggleRow
          title="Pick-up"
          subtitle="The value stays put until the hardware reaches it"
          value={mapping.pickUp}
          onChange={pickUp => change({pickUp})}
        />
      )}
      {inputs.some(({portId}) => portId !== mapping.portId) && (
        <Section title="Controller">
          <PortChoices
            ports={inputs}
            chosenId={mapping.portId}
            onChoose={change}
          />
        </Section>
      )}
    </Sheet>
  );
};

export default MappingSheet;
