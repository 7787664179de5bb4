import {noop} from 'lodash-es';

/** React Native hands an iOS app no key presses outside text fields. See the web twin. */
export default noop;
