import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import useBarActions from '../../../../hooks/arranger/useBarActions';
import {barsName} from '../../../../music/timing/rulerEdits';
import Chip from '../../../common/Chip';

const BarActions = ({arranger}) => {
  const {selection, sheet} = arranger;
  const actions = useBarActions(arranger);
  const named = label => ({
    label,
    accessibilityLabel: `${label} ${barsName(selection.bars).toLowerCase()}`,
  });
  return (
    <>
      <Chip {...named('Duplicate')} icon={Copy} onPress={actions.duplicate} />
      <Chip
        {...named('Insert')}
        icon={BetweenVerticalStart}
        onPress={actions.insert}
      />
      <Chip {...named('Loop')} icon={Repeat} iconOnly onPress={actions.loop} />
      <Chip
        {...named('Delete')}
        icon={Trash}
        iconOnly
        onPress={actions.remove}
      />
      <Chip
        {...named('More for')}
        icon={Ellipsis}
        iconOnly
        onPress={() => sheet.open('bars')}
      />
    </>
  );
};

export default BarActions;
