import {rowAt} from './rows';

const HANDLERS = ['onTap', 'onLongPress', 'onDragStart'];

/** Sends each gesture to the automation lane that it starts in, or else to the clips. */
export const routeByRow = (
  {rows, snapTicks},
  clipHandlers,
  laneHandlersFor,
) => {
  const route = name => (point, how) => {
    const {lane, top, bottom} = rowAt(rows, point.y) ?? {};
    if (!lane) {
      return clipHandlers[name](point, how);
    }
    const inLane = at => ({...at, y: at.y - top});
    const handlers = laneHandlersFor({
      lane,
      height: bottom - top,
      gridTicks: snapTicks(),
      scrollsDown: true,
    });
    const drag = handlers[name](inLane(point), how);
    return drag && {...drag, move: to => drag.move(inLane(to))};
  };
  return Object.fromEntries(HANDLERS.map(name => [name, route(name)]));
};
