/** Undo as whole songs. Songs share what an edit left alone, so a step costs what it changed. */

/** More gestures than this cannot be under way at once: ten fingers and some hardware knobs. */
const REMEMBERED_GESTURES = 32;

export const startHistory = (present, depth) => ({
  present,
  past: [],
  future: [],
  gestureIds: [],
  depth,
});

/** Only the first edit of a gesture opens a step; the rest of it joins the latest step. */
export const withStep = (history, present, gestureId) => {
  const {past, gestureIds, depth} = history;
  if (gestureIds.includes(gestureId)) {
    return {...history, present};
  }
  return {
    ...history,
    present,
    past: [...past, history.present].slice(-depth),
    future: [],
    gestureIds: gestureId
      ? [...gestureIds, gestureId].slice(-REMEMBERED_GESTURES)
      : gestureIds,
  };
};

export const steppedBack = history => {
  const {past, present, future} = history;
  return past.length === 0
    ? history
    : {
        ...history,
        present: past[past.length - 1],
        past: past.slice(0, -1),
        future: [present, ...future],
        gestureIds: [],
      };
};

export const steppedForward = history => {
  const {past, present, future} = history;
  return future.length === 0
    ? history
    : {
        ...history,
        present: future[0],
        past: [...past, present],
        future: future.slice(1),
        gestureIds: [],
      };
};

/** Changes every step alike, so that neither undo nor redo takes the change back. */
export const amended = (history, amend) => {
  const present = amend(history.present);
  return {
    ...history,
    present,
    past: history.past.map(amend),
    future: history.future.map(amend),
  };
};

export const withDepth = (history, depth) =>
  depth === history.depth
    ? history
    : {...history, depth, past: history.past.slice(-depth)};
