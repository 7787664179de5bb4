import EventEmitter from 'eventemitter3';
import {clamp} from 'lodash-es';
import {TICKS_PER_QUARTER} from '../../music/time';
import {listen} from '../../utils/listen';
import {AudioEngine, liveEngine} from '../AudioEngine';

/** With no report for this long, the sound has stalled. */
const LONGEST_GUESS_SECONDS = 0.25;

const emitter = new EventEmitter();
let serial = 0;
let latest = {
  playing: false,
  countingIn: false,
  tick: 0,
  pass: 0,
  steadyTick: 0,
  atSeconds: 0,
  tempo: 0,
  wrapTick: -1,
};

const publish = position => {
  const atRest = !position.playing && !latest.playing;
  const moved = !atRest || position.tick !== latest.tick;
  latest = position;
  if (moved) {
    emitter.emit('position', position);
  }
};

/**
 * Hears `{playing, countingIn, tick, pass, steadyTick, tempo}`: 30 times a second while playing,
 * and at each move while stopped. Gives the function that stops listening.
 */
export const onPosition = listener => listen(emitter, 'position', listener);

/** The position that the player hears now, or a moment from now. Ticks are not rounded. */
export const heardPosition = (aheadSeconds = 0) => {
  const {playing, tick, steadyTick, tempo, wrapTick, atSeconds} = latest;
  const seconds =
    clamp(AudioEngine.nowSeconds() - atSeconds, 0, LONGEST_GUESS_SECONDS) +
    aheadSeconds;
  const ticks = (seconds * tempo * TICKS_PER_QUARTER) / 60;
  const lastTick = wrapTick < tick ? Infinity : wrapTick;
  return {
    ...latest,
    tick: playing ? Math.min(tick + ticks, lastTick) : tick,
    steadyTick: steadyTick + ticks,
  };
};

/** Sends transport messages. Reports made before they take effect are then ignored. */
export const commandTransport = (sendAll, expected = {}) => {
  liveEngine.batch(() => {
    sendAll();
    liveEngine.send('markPosition', {serial: ++serial});
  });
  publish({
    ...heardPosition(),
    atSeconds: AudioEngine.nowSeconds(),
    ...expected,
  });
};

export const followPositionReports = onReport =>
  liveEngine.onReport('position', position => {
    if (position.serial === serial) {
      publish(position);
      onReport(position);
    }
  });
