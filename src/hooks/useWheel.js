import {noop} from 'lodash-es';

/** iOS delivers a trackpad's scrolling and pinching as gestures. See the web twin. */
export default noop;
