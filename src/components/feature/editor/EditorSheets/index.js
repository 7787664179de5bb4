import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import {useDispatch, useSelector} from 'react-redux';
import {patternRenamed} from '../../../../stores/edits/patterns';
import {selectEditor, selectKey} from '../../../../stores/selectors/editor';
import {editorChanged} from '../../../../stores/slices/editor';
import NameSheet from '../../../common/NameSheet';
import ToggleRow from '../../../common/ToggleRow';
import RecordSheet from '../../recording/RecordSheet';
import GridSheet from '../GridSheet';
import LengthSheet from '../LengthSheet';
import NoteSheet from '../NoteSheet';
import PatternsSheet from '../PatternsSheet';
import QuantizeSheet from '../QuantizeSheet';
import ScaleSheet from '../ScaleSheet';
import SwingSheet from '../SwingSheet';

const FoldingScaleSheet = ({onClose}) => {
  const dispatch = useDispatch();
  const hasScale = useSelector(selectKey).scaleName !== null;
  return (
    <ScaleSheet onClose={onClose}>
      <ToggleRow
        icon={FoldVertical}
        title="Fold to the scale"
        subtitle={
          hasScale
            ? 'Hides the empty rows outside it.'
            : 'Choose a scale first.'
        }
        disabled={!hasScale}
        value={useSelector(selectEditor).isFolded && hasScale}
        onChange={isFolded => dispatch(editorChanged({isFolded}))}
      />
    </ScaleSheet>
  );
};

const RenameSheet = ({pattern, onClose}) => {
  const dispatch = useDispatch();
  return (
    <NameSheet
      title="Rename pattern"
      name={pattern.name}
      onSubmit={name => dispatch(patternRenamed({patternId: pattern.id, name}))}
      onClose={onClose}
    />
  );
};

const SHEETS = {
  grid: GridSheet,
  length: LengthSheet,
  name: RenameSheet,
  note: NoteSheet,
  patterns: PatternsSheet,
  quantize: QuantizeSheet,
  record: RecordSheet,
  scale: FoldingScaleSheet,
  swing: SwingSheet,
};

/** Shows whichever of the editor's sheets `sheet`, from `useSheet`, has open. */
const EditorSheets = ({sheet, ...props}) => {
  const Shown = SHEETS[sheet.name];
  return (
    Shown && <Shown subject={sheet.subject} onClose={sheet.close} {...props} />
  );
};

export default EditorSheets;
