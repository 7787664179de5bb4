export const MOVES_OFTEN = {willChange: 'transform'};
export const SKIPPED_OUT_OF_VIEW = {contentVisibility: 'auto'};
