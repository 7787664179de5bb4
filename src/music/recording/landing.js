/**
 * Where a played note belongs. A moment is `{trackId, tick, steadyTick, pass, launch}`: what the
 * player heard as they played.
 */
import {floorTick, wrapTick} from '../grid';
import {pullToGrid} from '../notes/quantize';
import {placeAt} from '../patterns/placeAt';
import {patternTicks} from '../song/queries';
import {makePattern} from '../song/records';
import {barsToTicks} from '../time';

/** A note this little before a downbeat was meant for it. */
export const EARLY_TICKS = 180;

/** Where there is no clip, notes fall as they would in a plain pattern of one bar. */
const PLAIN_BAR = makePattern({});

/** Where the song will jump back from `tick` on, or Infinity. */
export const loopEndAfter = (tick, project) => {
  const endTick = barsToTicks(project.loopEndBar, project);
  return project.loopOn && tick < endTick ? endTick : Infinity;
};

const swingDelayTicks = ({swingPercent, swingTicks}) =>
  (swingTicks * (swingPercent - 50)) / 50;

/** The stored tick that a swung pattern plays at `heardTick`. */
const unswing = (heardTick, pattern, lengthTicks) => {
  const step = pattern.swingTicks;
  const pairStart = floorTick(heardTick, step * 2);
  const pairEnd = pairStart + step * 2;
  const delay = pairEnd > lengthTicks ? 0 : swingDelayTicks(pattern);
  return Math.round(
    heardTick - pairStart <= step + delay
      ? pairStart + ((heardTick - pairStart) * step) / (step + delay)
      : pairEnd - ((pairEnd - heardTick) * step) / (step - delay),
  );
};

export const movedTo = (moment, tick) => ({
  ...moment,
  tick,
  steadyTick: moment.steadyTick + tick - moment.tick,
});

/**
 * The moment at which a note is stored, once swing is taken out and `quantize`, if any, applied.
 * By its `passedSteadyTick` the song has played that moment.
 */
export const landingOf = (song, heard, quantize) => {
  const {project} = song;
  const moment = movedTo(heard, Math.round(heard.tick));
  const place = placeAt(song, moment);
  const pattern = song.patterns[place?.patternId] ?? PLAIN_BAR;
  const lengthTicks = patternTicks(pattern, project);
  const playedTick = wrapTick(
    moment.tick - (place?.originTick ?? 0),
    lengthTicks,
  );
  const straightTick = unswing(playedTick, pattern, lengthTicks);
  const storedTick = quantize
    ? Math.min(pullToGrid(straightTick, quantize), lengthTicks)
    : straightTick;

  const loopEndTick = loopEndAfter(heard.tick, project);
  const landing = movedTo(
    moment,
    Math.min(moment.tick + storedTick - playedTick, loopEndTick),
  );
  return {
    ...landing,
    passedSteadyTick: landing.steadyTick + swingDelayTicks(pattern),
    ...(landing.tick === loopEndTick && {
      tick: barsToTicks(project.loopStartBar, project),
      pass: landing.pass + 1,
    }),
  };
};
