import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useDispatch, useSelector} from 'react-redux';
import {snapTick} from '../../../../music/grid';
import {NOTE_FIELDS} from '../../../../music/notes/noteFields';
import {isChosenBy} from '../../../../music/notes/noteList';
import {NUDGE_TICKS} from '../../../../music/notes/shaping';
import {
  noteValuesSet,
  notesMoved,
  notesResized,
} from '../../../../stores/edits/notes';
import {
  describeNotes,
  selectEditor,
  selectGridTicks,
  selectNotes,
} from '../../../../stores/selectors/editor';
import {counted} from '../../../../utils/counted';
import Chip from '../../../common/Chip';
import ChipRow from '../../../common/ChipRow';
import Field from '../../../common/Field';
import Sheet from '../../../common/Sheet';
import ValueSlider from '../../../common/ValueSlider';

const timingOf = ({startTick}, gridTicks) => {
  const lateTicks = startTick - snapTick(startTick, gridTicks);
  return lateTicks === 0
    ? 'On the grid'
    : `${counted(Math.abs(lateTicks), 'tick')} ${lateTicks < 0 ? 'early' : 'late'}`;
};

const lengthOf = ({durationTicks}, gridTicks) =>
  `${counted(Math.round((durationTicks / gridTicks) * 10) / 10, 'step')} long`;

/** Shapes the notes whose ids are its `subject`, or else the selected ones. It shows the first. */
const NoteSheet = ({pattern, color, subject, onClose}) => {
  const dispatch = useDispatch();
  const gridTicks = useSelector(selectGridTicks);
  const noteIds = useSelector(
    state => subject ?? selectEditor(state).selectedIds,
  );
  const choice = {patternId: pattern.id, noteIds};
  const isChosen = isChosenBy(choice);
  const first = useSelector(selectNotes).find(isChosen);
  const title = useSelector(state =>
    describeNotes(state, selectNotes(state).filter(isChosen)),
  );

  const setter = field => (value, gestureId) => {
    const valuesById = Object.fromEntries(noteIds.map(id => [id, value]));
    dispatch(
      noteValuesSet({patternId: pattern.id, field, valuesById}, gestureId),
    );
  };
  const nudge = deltaSteps => () =>
    dispatch(notesMoved({...choice, deltaSteps, stepTicks: NUDGE_TICKS}));
  const lengthen = steps => () =>
    dispatch(
      notesResized({
        ...choice,
        deltaTicks: steps * gridTicks,
        minTicks: gridTicks,
      }),
    );

  return (
    <Sheet title={title} onClose={onClose}>
      {first && (
        <>
          {NOTE_FIELDS.map(spec => (
            <ValueSlider
              key={spec.key}
              spec={spec}
              color={color}
              value={first[spec.key]}
              onChange={setter(spec.key)}
            />
          ))}
          <Field label={timingOf(first, gridTicks)}>
            <ChipRow wrap>
              <Chip label="Earlier" icon={ChevronLeft} onPress={nudge(-1)} />
              <Chip label="Later" icon={ChevronRight} onPress={nudge(1)} />
            </ChipRow>
          </Field>
          <Field label={lengthOf(first, gridTicks)}>
            <ChipRow wrap>
              <Chip label="Shorter" icon={Minus} onPress={lengthen(-1)} />
              <Chip label="Longer" icon={Plus} onPress={lengthen(1)} />
            </ChipRow>
          </Field>
        </>
      )}
    </Sheet>
  );
};

export default NoteSheet;
