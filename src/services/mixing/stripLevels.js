/** Every strip's meter. It runs while no meter is on screen too, so that no overload is missed. */
import EventEmitter from 'eventemitter3';
import {
  AT_REST,
  afterPeak,
  meterShare,
} from '../../music/mixing/meterBallistics';
import {selectFolder} from '../../stores/selector';
import {listen} from '../../utils/listen';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {liveEngine} from '../AudioEngine';

const SILENT = {left: AT_REST, right: AT_REST, clipped: false};

const emitter = new EventEmitter();
const meters = new Map();

const meterOf = stripId => meters.get(stripId) ?? SILENT;

/** `{left, right, leftHold, rightHold}`, each from 0 to 1 along a meter, and `clipped`. */
export const levelOf = stripId => {
  const {left, right, clipped} = meterOf(stripId);
  return {
    left: meterShare(left.levelDb),
    right: meterShare(right.levelDb),
    leftHold: meterShare(left.holdDb),
    rightHold: meterShare(right.holdDb),
    clipped,
  };
};

/** The listener is not called while a strip is silent. */
export const onLevelChange = (stripId, listener) =>
  listen(emitter, stripId, listener);

const update = (stripId, meter) => {
  meters.set(stripId, meter);
  emitter.emit(stripId);
};

const takePeaks = ({strips, peaks}) =>
  strips.forEach((node, index) => {
    const stripId = liveEngine.nodes.owner(node)?.stripId;
    const before = meterOf(stripId);
    const leftPeak = peaks[2 * index];
    const rightPeak = peaks[2 * index + 1];
    const left = afterPeak(before.left, leftPeak);
    const right = afterPeak(before.right, rightPeak);
    if (stripId && (left !== before.left || right !== before.right)) {
      const clipped = before.clipped || Math.max(leftPeak, rightPeak) > 1;
      update(stripId, {left, right, clipped});
    }
  });

/** Puts out the clip lights, and starts the loudness and the true peak afresh. */
export const resetMeters = () => {
  [...meters.keys()].forEach(stripId => update(stripId, SILENT));
  meters.clear();
  liveEngine.send('restartLoudness');
};

export const followLevels = store =>
  stopAll(
    liveEngine.onReport('meters', takePeaks),
    watchStore(store, selectFolder, resetMeters),
  );
