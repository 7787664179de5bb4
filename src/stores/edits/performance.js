import {withPerformedSpan} from '../../music/performance/performedSpan';
import {withPatternDropped} from '../../music/performance/slotGrid';
import {defineEdit} from '../slices/song';

export const patternDropped = defineEdit('patternDropped', withPatternDropped);
export const spanPerformed = defineEdit('spanPerformed', withPerformedSpan);
