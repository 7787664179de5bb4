import {noop} from 'lodash-es';

/** iOS gives the app no key presses. See the web twin. */
export default noop;
