import {groupBy, sortedLastIndexBy} from 'lodash-es';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {pageSteps} from '../../../../music/notes/stepPages';
import {stepCount, stepOf} from '../../../../music/notes/steps';
import {selectNotes} from '../../../../stores/selectors/editor';

const MIN_STEP_PX = 35;

export const pageIndexOf = (pages, step) =>
  sortedLastIndexBy(pages, {fromStep: step}, 'fromStep') - 1;

/** The pattern's pages at a width, with `notesByPage` by their index. */
const useStepPages = (grid, width) => {
  const notes = useSelector(selectNotes);
  const paging = useMemo(() => {
    const shownSteps = stepCount({...grid, endTick: grid.shownTicks});
    const maxColumns = Math.max(Math.floor(width / MIN_STEP_PX), 1);
    return {
      stepCount: shownSteps,
      ...pageSteps({...grid, stepCount: shownSteps, maxColumns}),
    };
  }, [grid, width]);
  const notesByPage = useMemo(
    () => groupBy(notes, note => pageIndexOf(paging.pages, stepOf(note, grid))),
    [grid, notes, paging],
  );
  return {...paging, notesByPage};
};

export default useStepPages;
