import ValueSlider from '../../../common/ValueSlider';
import ParamControl from '../ParamControl';

const ParamSlider = props => <ParamControl Control={ValueSlider} {...props} />;

export default ParamSlider;
