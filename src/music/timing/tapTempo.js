import {MIN_TEMPO} from '../limits';
import {limitTempo} from './tempoEdits';

const TAPS_AVERAGED = 8;
const MINUTE_MS = 60000;

/** A pause longer than the slowest beat starts the count again. */
export const withTap = (tapsMs, nowMs) =>
  nowMs - tapsMs[tapsMs.length - 1] <= MINUTE_MS / MIN_TEMPO
    ? [...tapsMs, nowMs].slice(-TAPS_AVERAGED)
    : [nowMs];

/** Null until there are two taps. */
export const tappedTempo = tapsMs => {
  const beats = tapsMs.length - 1;
  if (beats < 1) {
    return null;
  }
  const beatMs = (tapsMs[beats] - tapsMs[0]) / beats;
  return limitTempo(Math.round(MINUTE_MS / beatMs));
};
