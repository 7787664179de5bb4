import {groupBy, maxBy, range, some} from 'lodash-es';
import {stepCount, stepOf} from '../../../../music/notes/steps';

/** A step with several notes shows the loudest. */
const hitOf = (notes, stepTick, selected) => {
  const {startTick, velocity, chance, ratchet} = maxBy(notes, 'velocity');
  return {
    velocity,
    chance,
    ratchet,
    count: notes.length,
    lateTicks: startTick - stepTick,
    isSelected: notes.some(note => selected.has(note)),
  };
};

/** For each row, the page's cells: `{step, isAccented, isPressed, isSilent, hit}`. */
export const stepCells = ({
  rows,
  page,
  notes,
  selected,
  pressed,
  grid,
  isAccented,
}) => {
  const notesByCell = groupBy(notes, note => [note.pitch, stepOf(note, grid)]);
  const selectedSet = new Set(selected);
  return rows.map(({pitch}) =>
    range(page.fromStep, page.toStep).map(step => {
      const inCell = notesByCell[[pitch, step]];
      return {
        step,
        isAccented: isAccented(step),
        isPressed: some(pressed, {pitch, step}),
        isSilent: step >= stepCount(grid),
        hit: inCell && hitOf(inCell, step * grid.gridTicks, selectedSet),
      };
    }),
  );
};
