import {useSelector} from 'react-redux';
import {NUDGE_TICKS} from '../../music/notes/shaping';
import {OCTAVE_SEMIS} from '../../music/scales';
import {
  selectPlaysKit,
  selectSelectedNotes,
} from '../../stores/selectors/editor';
import useShortcuts from '../useShortcuts';
import useNoteCommands from './useNoteCommands';

/** With nothing selected, the plain arrows are left for moving between steps. */
const useNoteShortcuts = ownsKeys => {
  const commands = useNoteCommands();
  const playsKit = useSelector(selectPlaysKit);
  const hasSelection = useSelector(
    state => selectSelectedNotes(state).length > 0,
  );
  const always = {
    'mod+a': commands.selectAll,
    'mod+v': commands.paste,
    n: commands.addNote,
    q: commands.quantize,
    ',': () => commands.selectNeighbour(-1),
    '.': () => commands.selectNeighbour(1),
  };
  const forSelection = hasSelection && {
    escape: commands.deselect,
    delete: commands.remove,
    'mod+c': commands.copy,
    'mod+x': commands.cut,
    'mod+d': commands.duplicate,
    arrowleft: () => commands.nudge(-1),
    arrowright: () => commands.nudge(1),
    'alt+arrowleft': () => commands.nudge(-1, NUDGE_TICKS),
    'alt+arrowright': () => commands.nudge(1, NUDGE_TICKS),
    'shift+arrowleft': () => commands.lengthen(-1),
    'shift+arrowright': () => commands.lengthen(1),
    arrowup: () => commands.shiftRows(1),
    arrowdown: () => commands.shiftRows(-1),
    ...(!playsKit && {
      'shift+arrowup': () => commands.transpose(OCTAVE_SEMIS),
      'shift+arrowdown': () => commands.transpose(-OCTAVE_SEMIS),
    }),
  };
  useShortcuts(ownsKeys ? {...always, ...forSelection} : {});
};

export default useNoteShortcuts;
