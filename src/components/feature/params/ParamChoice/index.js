import Segmented from '../../../common/Segmented';
import ParamControl from '../ParamControl';

const Choices = ({spec, value, onBegin, onChange, onEnd}) => (
  <Segmented
    label={spec.name}
    options={spec.choices.map((label, index) => ({label, value: index}))}
    value={value}
    onChange={choice => {
      onBegin();
      onChange(choice);
      onEnd();
    }}
  />
);

const ParamChoice = props => <ParamControl Control={Choices} {...props} />;

export default ParamChoice;
