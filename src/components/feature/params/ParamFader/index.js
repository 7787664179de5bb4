import Fader from '../../../common/Fader';
import ParamControl from '../ParamControl';

const ParamFader = props => <ParamControl Control={Fader} {...props} />;

export default ParamFader;
