import Knob from '../../../common/Knob';
import ParamControl from '../ParamControl';

const ParamKnob = props => <ParamControl Control={Knob} {...props} />;

export default ParamKnob;
