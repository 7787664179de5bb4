import {CHANNELS} from '../../../../music/midi/routes';
import Field from '../../../common/Field';
import Stepper from '../../../common/Stepper';

const ChannelField = ({channel, onChange}) => (
  <Field label="Channel">
    <Stepper
      label="Channel"
      value={channel}
      min={0}
      max={CHANNELS.length - 1}
      format={value => `${value + 1}`}
      onChange={onChange}
    />
  </Field>
);

export default ChannelField;
