/** Of `{tick, value}` in order: the last on each tick, where it changes the value. */
export const stepsOf = (events, restingValue) =>
  events
    .filter(({tick}, index) => tick !== events[index + 1]?.tick)
    .filter(
      ({value}, index, lasts) =>
        value !== (lasts[index - 1]?.value ?? restingValue),
    );
