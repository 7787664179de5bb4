import {createContext} from 'react';

/** Holds the function that taps the enclosing surface at a point of its content. */
export const TapContext = createContext(null);
