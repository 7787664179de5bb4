import {clamp, range} from 'lodash-es';
import {useCallback, useRef} from 'react';
import {
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {useDispatch, useStore} from 'react-redux';
import {
  audition,
  toggleSelected,
} from '../../../../services/editing/noteCommands';
import {stepOf} from '../../../../music/notes/steps';
import {stepsPainted} from '../../../../stores/edits/notes';
import {selectEditor, selectNotes} from '../../../../stores/selectors/editor';
import {notesSelected} from '../../../../stores/slices/editor';
import {newId} from '../../../../utils/newId';
import useFingerTaps from './useFingerTaps';

const SWIPE_PX = 10;

const through = (a, b) => range(Math.min(a, b), Math.max(a, b) + 1);

const isSelecting = state => selectEditor(state).tool === 'select';

const notesIn = (state, grid, pitches, steps) =>
  selectNotes(state).filter(
    note => pitches.includes(note.pitch) && steps.includes(stepOf(note, grid)),
  );

/**
 * The gesture of a page of steps. A swipe fills its row, or empties it if it began on a filled step;
 * with the Select tool it draws a box.
 */
const useStepTouches = ({
  patternId,
  grid,
  rows,
  page,
  stepPx,
  rowPx,
  onFocus,
  openSheet,
}) => {
  const dispatch = useDispatch();
  const {getState} = useStore();
  const start = useRef(null);
  const sweep = useRef(null);
  const {gridTicks} = grid;

  const onTap = useCallback(
    ({pitch, step}) => {
      const notes = notesIn(getState(), grid, [pitch], [step]);
      const isOn = notes.length === 0;
      if (isSelecting(getState())) {
        dispatch(isOn ? notesSelected([]) : toggleSelected(notes));
      } else {
        dispatch(audition(isOn ? [{pitch}] : []));
        dispatch(
          stepsPainted({patternId, pitch, steps: [step], gridTicks, isOn}),
        );
      }
      onFocus({pitch, step});
    },
    [dispatch, getState, grid, gridTicks, onFocus, patternId],
  );

  const onHold = ({pitch, step}) => {
    const noteIds = notesIn(getState(), grid, [pitch], [step]).map(
      ({id}) => id,
    );
    if (noteIds.length > 0) {
      openSheet('note', noteIds);
    }
    return noteIds.length > 0;
  };

  const cellAt = ({x, y}) => {
    const row = clamp(Math.floor(y / rowPx), 0, rows.length - 1);
    const step = page.fromStep + Math.floor(x / stepPx);
    return {
      row,
      pitch: rows[row].pitch,
      step: clamp(step, page.fromStep, page.toStep - 1),
    };
  };

  const selectFrom = from => to => {
    const pitches = through(from.row, to.row).map(row => rows[row].pitch);
    dispatch(
      notesSelected(
        notesIn(getState(), grid, pitches, through(from.step, to.step)),
      ),
    );
  };

  const paintFrom = from => {
    const {pitch} = from;
    const isOn = notesIn(getState(), grid, [pitch], [from.step]).length === 0;
    const gestureId = newId();
    onFocus(from);
    return to => {
      const before = selectNotes(getState());
      const steps = through(from.step, to.step);
      dispatch(
        stepsPainted({patternId, pitch, steps, gridTicks, isOn}, gestureId),
      );
      if (selectNotes(getState()).length > before.length) {
        dispatch(audition([{pitch}]));
      }
    };
  };

  const swipe = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-SWIPE_PX, SWIPE_PX],
    failOffsetY: [-SWIPE_PX * 2, SWIPE_PX * 2],
    onBegin: finger => {
      start.current = cellAt(finger);
    },
    onActivate: finger => {
      sweep.current = (isSelecting(getState()) ? selectFrom : paintFrom)(
        start.current,
      );
      sweep.current(cellAt(finger));
    },
    onUpdate: finger => sweep.current?.(cellAt(finger)),
  });

  const taps = useFingerTaps({
    targetAt: cellAt,
    slopPx: SWIPE_PX,
    onTap,
    onHold,
  });

  return {
    gesture: useSimultaneousGestures(swipe, taps.gesture),
    pressed: taps.pressed,
    onTap,
  };
};

export default useStepTouches;
