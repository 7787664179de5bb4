import {clamp} from 'lodash-es';
import {useCallback, useRef} from 'react';
import useRemembered from '../../../../hooks/editor/useRemembered';
import useShortcuts from '../../../../hooks/useShortcuts';

/**
 * The step last worked on, which decides the page on show. The arrow keys move it, and the
 * keyboard's focus goes with it to the step that takes `cursorRef`.
 */
const useStepCursor = ({patternId, rows, stepCount, takesArrows}) => {
  const [wanted, setCursor] = useRemembered(patternId, 'cursor');
  const wantsFocus = useRef(false);
  const row = Math.max(
    rows.findIndex(({pitch}) => pitch === wanted.pitch),
    0,
  );
  const cursor = {
    pitch: rows[row]?.pitch,
    step: Math.min(wanted.step ?? 0, stepCount - 1),
  };

  const mover = (deltaRows, deltaSteps) => () => {
    const {pitch} = rows[row + deltaRows] ?? cursor;
    const step = clamp(cursor.step + deltaSteps, 0, stepCount - 1);
    wantsFocus.current = pitch !== cursor.pitch || step !== cursor.step;
    setCursor({pitch, step});
  };
  useShortcuts(
    takesArrows
      ? {
          arrowleft: mover(0, -1),
          arrowright: mover(0, 1),
          arrowup: mover(-1, 0),
          arrowdown: mover(1, 0),
        }
      : {},
  );

  const cursorRef = useCallback(view => {
    if (view && wantsFocus.current) {
      wantsFocus.current = false;
      view.focus();
    }
  }, []);
  const showStep = useCallback(step => setCursor({step}), [setCursor]);
  const showRow = useCallback(pitch => setCursor({pitch}), [setCursor]);
  return {cursor, cursorRef, setCursor, showStep, showRow};
};

export default useStepCursor;
