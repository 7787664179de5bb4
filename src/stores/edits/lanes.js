import {
  addLane,
  clearLane,
  deleteLane,
  deletePoint,
  drawPoints,
  movePoint,
} from '../../music/automation/lanes';
import {defineEdit} from '../slices/song';

export const laneAdded = defineEdit('laneAdded', addLane);
export const laneDeleted = defineEdit('laneDeleted', deleteLane);
export const laneCleared = defineEdit('laneCleared', clearLane);
export const pointsDrawn = defineEdit('pointsDrawn', drawPoints);
export const pointMoved = defineEdit('pointMoved', movePoint);
export const pointDeleted = defineEdit('pointDeleted', deletePoint);
