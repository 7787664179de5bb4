import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Repeat from 'lucide-react-native/icons/repeat';
import {useDispatch} from 'react-redux';
import {MAX_BARS} from '../../../../music/limits';
import {unusedName} from '../../../../music/song/naming';
import {barsToTicks} from '../../../../music/time';
import {barsName} from '../../../../music/timing/rulerEdits';
import {markerNamed, songLooped} from '../../../../stores/edits/timing';
import {counted} from '../../../../utils/counted';
import Field from '../../../common/Field';
import MenuSheet from '../../../common/MenuSheet';
import Stepper from '../../../common/Stepper';

const BarsMenu = ({
  arranger: {
    song: {project},
    selection,
    sheet,
  },
  onClose,
}) => {
  const dispatch = useDispatch();
  const {startBar: bar, endBar} = selection.bars;
  const start = `bar ${Math.floor(bar) + 1}`;
  const goOnTo = (name, subject) => () => {
    selection.clear();
    sheet.open(name, subject);
  };

  const items = [
    {
      label: 'Add a marker',
      detail: `Name the section that starts at ${start}`,
      icon: Flag,
      onPress: goOnTo('naming', {
        title: 'Name the section',
        name: unusedName('Section 1', project.markers),
        actionFor: name => markerNamed({bar, name}),
      }),
    },
    {
      label: 'Change the tempo',
      detail: `From ${start} on`,
      icon: Gauge,
      onPress: goOnTo('tempoChange', {tick: barsToTicks(bar, project)}),
    },
    !project.loopFollowsSong && {
      label: 'Loop the whole song',
      icon: Repeat,
      onPress: () => dispatch(songLooped()),
    },
  ];

  return (
    <MenuSheet title={barsName(selection.bars)} items={items} onClose={onClose}>
      <Field label="Selected">
        <Stepper
          label="selected bars"
          value={Math.ceil(endBar - bar)}
          min={1}
          max={MAX_BARS - bar}
          format={count => counted(count, 'bar')}
          onChange={count =>
            selection.selectBars({startBar: bar, endBar: bar + count})
          }
        />
      </Field>
    </MenuSheet>
  );
};

export default BarsMenu;
