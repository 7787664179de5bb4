import {createContext} from 'react';

/** True inside a screen that lies under another. */
export default createContext(false);
