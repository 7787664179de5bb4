import {createContext} from 'react';

/** True for whatever is drawn inside a bottom sheet. */
export default createContext(false);
