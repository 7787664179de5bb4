import {clamp} from 'lodash-es';
import {useDispatch} from 'react-redux';
import {withPatternDropped} from '../../music/performance/slotGrid';
import {patternAdded} from '../../stores/edits/patterns';
import {patternDropped} from '../../stores/edits/performance';
import {newId} from '../../utils/newId';

/** What fingers do on the grid of slots, whose rows are `rowPx` high. */
const useSlotGestures = (
  {rows, isEditing, sheet, dragEdit, toggle, stopTrack},
  rowPx,
) => {
  const dispatch = useDispatch();

  const slotAt = ({tick, y}) => {
    const row = rows[Math.floor(y / rowPx)];
    const slotIndex = Math.max(Math.floor(tick), 0);
    return {
      trackId: row?.track.id,
      slotIndex,
      pattern: row?.slots.get(slotIndex),
    };
  };

  const openMenu = point => {
    const {pattern, ...place} = slotAt(point);
    const patternId = pattern?.id ?? newId();
    if (
      pattern ||
      (place.trackId && dispatch(patternAdded({...place, patternId})))
    ) {
      sheet.open('pattern', patternId);
    }
  };

  const playing = {
    onFingerDown: point => {
      const {pattern} = slotAt(point);
      if (pattern) {
        toggle(pattern);
      }
      return Boolean(pattern);
    },
    onTap: point => {
      const {trackId} = slotAt(point);
      if (trackId) {
        stopTrack(trackId);
      }
    },
  };

  const editing = {
    onTap: openMenu,
    onDragStart: from => {
      const {pattern} = slotAt(from);
      const payloadAt = ({tick, y}) => {
        const onGrid = {tick, y: clamp(y, 0, rows.length * rowPx - 1)};
        const {trackId, slotIndex} = slotAt(onGrid);
        return {patternId: pattern.id, trackId, slotIndex};
      };
      return (
        pattern &&
        dragEdit({
          from,
          edit: withPatternDropped,
          action: patternDropped,
          payloadAt,
        })
      );
    },
  };

  return isEditing ? editing : playing;
};

export default useSlotGestures;
