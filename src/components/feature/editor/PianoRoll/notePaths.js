import {range} from 'lodash-es';
import {VELOCITY, isExpressive} from '../../../../music/notes/noteFields';
import {
  linePath,
  roundedRectPath,
  uprightPath,
} from '../../../../utils/svgPath';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import {notesInBox} from './rollGeometry';

export const LOUDNESS_LEVELS = 4;
const CORNER_PX = 4;
const GAP_PX = 1;
const MIN_WIDTH_PX = 2;
/** A narrower note has no room for rounded corners or marks. */
const DETAILED_PX = 8;

const cutsPath = ({ratchet}, {x, y, width, height}) =>
  range(1, ratchet)
    .map(hit => uprightPath(x + (width * hit) / ratchet, y, y + height))
    .join('');

/** Bend is drawn at the pitch that is heard; pressure and slide rise from the note's foot. */
const expressionPaths = (
  {mpe, durationTicks},
  {x, y, width, height},
  rowPx,
) => {
  const curve = (key, yOf) => {
    if (!isExpressive(key, mpe[key])) {
      return '';
    }
    const points = mpe[key].map((value, at) => [
      x + width * Math.min(mpe.ticks[at] / durationTicks, 1),
      yOf(value),
    ]);
    return linePath([...points, [x + width, points[points.length - 1][1]]]);
  };
  const fromFoot = value => y + height * (1 - value);
  return {
    bend: curve('bend', semis => y + height / 2 - semis * rowPx),
    touch: curve('pressure', fromFoot) + curve('slide', fromFoot),
  };
};

/**
 * The notes in a drawn area, as a few paths: `levels` by loudness, `chancy` for those that may not
 * play, `silent` for those past the end, `slim` for selected ones with no room for an outline, and
 * the marks of ratchets and expression.
 */
export const notePaths = (
  notes,
  {layout, span, band, endTick, areSelected},
) => {
  const levels = Array(LOUDNESS_LEVELS).fill('');
  const paths = {
    levels,
    chancy: '',
    slim: '',
    silent: '',
    marks: '',
    bends: '',
  };
  for (const note of notesInBox(notes, layout, {...span, ...band})) {
    const x = xInSpan(span, note.startTick) + GAP_PX;
    const y = layout.topOf(note.pitch) - band.top + GAP_PX;
    const width = Math.max(
      note.durationTicks * span.pxPerTick - GAP_PX,
      MIN_WIDTH_PX,
    );
    const height = layout.rowPx - GAP_PX * 2;
    const shape = roundedRectPath(x, y, width, height, CORNER_PX);
    if (areSelected && width < DETAILED_PX) {
      paths.slim += shape;
    } else if (note.startTick >= endTick) {
      paths.silent += shape;
    } else if (note.chance < 1) {
      paths.chancy += shape;
    } else {
      levels[
        Math.floor((note.velocity * LOUDNESS_LEVELS) / (VELOCITY.max + 1))
      ] += shape;
    }
    if (width >= DETAILED_PX && note.ratchet > 1) {
      paths.marks += cutsPath(note, {x, y, width, height});
    }
    if (width >= DETAILED_PX && note.mpe) {
      const {bend, touch} = expressionPaths(
        note,
        {x, y, width, height},
        layout.rowPx,
      );
      paths.bends += bend;
      paths.marks += touch;
    }
  }
  return paths;
};
