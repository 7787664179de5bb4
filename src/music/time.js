export const TICKS_PER_QUARTER = 960;

/** A meter is anything with `timeSigNum` and `timeSigDen`, such as the project. */
export const ticksPerBeat = ({timeSigDen}) =>
  (TICKS_PER_QUARTER * 4) / timeSigDen;

export const ticksPerBar = meter => meter.timeSigNum * ticksPerBeat(meter);

export const barsToTicks = (bars, meter) =>
  Math.round(bars * ticksPerBar(meter));

export const ticksToBars = (ticks, meter) => ticks / ticksPerBar(meter);

const secondsPerTick = tempo => 60 / (TICKS_PER_QUARTER * tempo);

/** Walks the tempo changes, and gives the start of the last stretch that `hasBegun` accepts. */
const findStretch = ({tempo, tempoChanges}, hasBegun) => {
  let stretch = {tick: 0, seconds: 0, tempo};
  for (const change of tempoChanges) {
    const seconds =
      stretch.seconds +
      (change.tick - stretch.tick) * secondsPerTick(stretch.tempo);
    const next = {...change, seconds};
    if (!hasBegun(next)) {
      break;
    }
    stretch = next;
  }
  return stretch;
};

const stretchAtTick = (tick, project) =>
  findStretch(project, start => start.tick <= tick);

export const tempoAtTick = (tick, project) =>
  stretchAtTick(tick, project).tempo;

export const tickToSeconds = (tick, project) => {
  const start = stretchAtTick(tick, project);
  return start.seconds + (tick - start.tick) * secondsPerTick(start.tempo);
};

/** The result is not rounded. */
export const secondsToTick = (seconds, project) => {
  const start = findStretch(project, next => next.seconds <= seconds);
  return start.tick + (seconds - start.seconds) / secondsPerTick(start.tempo);
};
