import {minBy, round} from 'lodash-es';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {travelToValue} from '../../../../music/params/spec';
import {noteValuesSet} from '../../../../stores/edits/notes';
import {newId} from '../../../../utils/newId';
import {travelAtY} from '../../automation/laneScale';

const REACH_PX = 14;

/**
 * A finger sets the stem nearest to it and every stem that it passes over, as one undo step.
 * `shown` is `{tick, value}` while it is down.
 */
const useValueDrawing = ({patternId, notes, spec, height, stemInsetPx}) => {
  const dispatch = useDispatch();
  const [shown, setShown] = useState(null);
  const valueAt = y => round(travelToValue(travelAtY(y, height), spec), 2);
  const pxPast = (note, {tick, pxPerTick}) =>
    (tick - note.startTick) * pxPerTick - stemInsetPx;

  const nearestTo = point => {
    const missPx = note => Math.abs(pxPast(note, point));
    return minBy(
      notes.filter(note => missPx(note) <= REACH_PX),
      missPx,
    );
  };

  const drawLine = (from, to, gestureId) => {
    const nearestTick = nearestTo(to)?.startTick;
    const valuesById = {};
    for (const note of notes) {
      const [before, after] = [pxPast(note, from), pxPast(note, to)];
      if (note.startTick === nearestTick) {
        valuesById[note.id] = valueAt(to.y);
      } else if (before * after < 0) {
        const share = before / (before - after);
        valuesById[note.id] = valueAt(from.y + (to.y - from.y) * share);
      }
    }
    dispatch(
      noteValuesSet({patternId, field: spec.key, valuesById}, gestureId),
    );
  };

  const handlers = {
    onTap: point => drawLine(point, point),
    onDragStart: start => {
      const gestureId = newId();
      let last = start;
      drawLine(start, start, gestureId);
      return {
        move: point => {
          drawLine(last, point, gestureId);
          last = point;
          setShown({tick: point.tick, value: valueAt(point.y)});
        },
        end: () => setShown(null),
      };
    },
  };
  return {handlers, shown};
};

export default useValueDrawing;
