/** Styles that spare a browser work. A phone gives every view a layer of its own anyway. */
export const MOVES_OFTEN = {};
export const SKIPPED_OUT_OF_VIEW = {};
