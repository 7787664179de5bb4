import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useNoteCommands from '../../../../hooks/editor/useNoteCommands';
import {OCTAVE_SEMIS} from '../../../../music/scales';
import {
  describeNotes,
  selectEditor,
  selectPlaysKit,
  selectSelectedNotes,
} from '../../../../stores/selectors/editor';
import Chip from '../../../common/Chip';
import ChipRow from '../../../common/ChipRow';

const Summary = ({onPress}) => {
  const text = useSelector(state =>
    describeNotes(state, selectSelectedNotes(state)),
  );
  return (
    <Chip
      icon={X}
      label={text}
      accessibilityLabel={`Deselect ${text}`}
      aria-live="polite"
      onPress={onPress}
    />
  );
};

/** What can be done with the selected notes. It is there only while some are. */
const SelectionBar = ({openSheet}) => {
  const commands = useNoteCommands();
  const hasSelection = useSelector(
    state => selectSelectedNotes(state).length > 0,
  );
  const canPaste = useSelector(
    state => selectEditor(state).clipboard.length > 0,
  );
  const isPitched = !useSelector(selectPlaysKit);
  const actions = [
    {label: 'Delete', icon: Trash2, iconOnly: true, run: commands.remove},
    {
      label: 'Shape',
      icon: SlidersHorizontal,
      iconOnly: true,
      run: () => openSheet('note'),
    },
    {label: 'Duplicate', run: commands.duplicate},
    {label: 'Copy', run: commands.copy},
    canPaste && {label: 'Paste', run: commands.paste},
    {
      label: 'Move earlier',
      icon: ArrowLeft,
      iconOnly: true,
      run: () => commands.nudge(-1),
    },
    {
      label: 'Move later',
      icon: ArrowRight,
      iconOnly: true,
      run: () => commands.nudge(1),
    },
    {
      label: 'Move up',
      icon: ArrowUp,
      iconOnly: true,
      run: () => commands.shiftRows(1),
    },
    {
      label: 'Move down',
      icon: ArrowDown,
      iconOnly: true,
      run: () => commands.shiftRows(-1),
    },
    isPitched && {
      label: 'Octave up',
      icon: ChevronsUp,
      iconOnly: true,
      run: () => commands.transpose(OCTAVE_SEMIS),
    },
    isPitched && {
      label: 'Octave down',
      icon: ChevronsDown,
      iconOnly: true,
      run: () => commands.transpose(-OCTAVE_SEMIS),
    },
    {label: 'Legato', run: commands.legato},
    {label: 'Humanise', run: commands.humanise},
  ];
  return (
    hasSelection && (
      <View role="toolbar" aria-label="Selected notes">
        <ChipRow>
          <Summary onPress={() => commands.deselect()} />
          {actions.filter(Boolean).map(({run, ...chip}) => (
            <Chip key={chip.label} {...chip} onPress={() => run()} />
          ))}
        </ChipRow>
      </View>
    )
  );
};

export default memo(SelectionBar);
