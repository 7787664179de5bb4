import {stopAll} from '../../utils/stopAll';
import {liveEngine} from '../AudioEngine';

const IDLE = {inputDb: -Infinity, reductionDb: 0};

/**
 * Calls `listener({inputDb, reductionDb})` for a compressor or a limiter, 30 times a second. A
 * device that is asleep or bypassed reports nothing, so the meters' report sets the pace.
 */
export const onGainReduction = (slotId, listener) => {
  let latest = IDLE;
  return stopAll(
    liveEngine.onReport('gainReduction', report => {
      if (report.node === liveEngine.nodes.slot(slotId)) {
        latest = report;
      }
    }),
    liveEngine.onReport('meters', () => {
      listener(latest);
      latest = IDLE;
    }),
  );
};
