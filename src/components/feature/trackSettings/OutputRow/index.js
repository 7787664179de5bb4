import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import useStrip from '../../../../hooks/useStrip';
import {groupsOpenTo} from '../../../../music/mixing/groupEdits';
import {MASTER_ID} from '../../../../music/song/records';
import {groupAdded, outputChosen} from '../../../../stores/edits/groups';
import {selectSong} from '../../../../stores/selector';
import MenuSheet from '../../../common/MenuSheet';
import Row from '../../../common/Row';
import {stripIcon} from '../../mixer/stripIcon';

const OutputSheet = ({track: {id: trackId, name, groupId}, onClose}) => {
  const dispatch = useDispatch();
  const song = useSelector(selectSong);
  const itemFor = (bus, id) => ({
    label: bus.name,
    icon: stripIcon(bus),
    color: bus.color,
    checked: id === groupId,
    onPress: () => dispatch(outputChosen({trackId, groupId: id})),
  });
  return (
    <MenuSheet
      title="Output"
      subtitle={name}
      items={[
        itemFor(song.buses[MASTER_ID], null),
        ...groupsOpenTo(song, trackId).map(group => itemFor(group, group.id)),
        {
          label: 'New group',
          detail: 'One fader and one set of effects for several tracks',
          icon: Plus,
          onPress: () => dispatch(groupAdded({trackId})),
        },
      ]}
      onClose={onClose}
    />
  );
};

/** Where a track's sound goes: the master, or a group. */
const OutputRow = ({track}) => {
  const output = useStrip(track.groupId ?? MASTER_ID);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={stripIcon(output)}
        color={output.color}
        title="Output"
        subtitle={output.name}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <OutputSheet track={track} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};

export default OutputRow;
