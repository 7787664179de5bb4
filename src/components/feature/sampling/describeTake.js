import {formatDuration} from '../../../music/audio/formatDuration';
import {formatMoment} from '../../../utils/formatMoment';

export const describeTake = ({seconds, recordedMs}) =>
  `${formatDuration(seconds)} · ${formatMoment(new Date(recordedMs).toISOString())}`;
