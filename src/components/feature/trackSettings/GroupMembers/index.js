import Check from 'lucide-react-native/icons/check';
import {isEqual, pick} from 'lodash-es';
import {useDispatch, useSelector} from 'react-redux';
import {tracksOpenTo} from '../../../../music/mixing/groupEdits';
import {outputChosen} from '../../../../stores/edits/groups';
import {selectSong} from '../../../../stores/selector';
import Chip from '../../../common/Chip';
import ChipRow from '../../../common/ChipRow';
import Label from '../../../common/Label';
import Section from '../../../common/Section';

const GroupMembers = ({groupId}) => {
  const dispatch = useDispatch();
  const tracks = useSelector(
    state =>
      tracksOpenTo(selectSong(state), groupId).map(track =>
        pick(track, 'id', 'name', 'groupId'),
      ),
    isEqual,
  );
  return (
    <Section title="Tracks">
      <Label variant="caption">
        Choose those that play through this group.
      </Label>
      <ChipRow wrap>
        {tracks.map(track => {
          const isMember = track.groupId === groupId;
          return (
            <Chip
              key={track.id}
              label={track.name}
              icon={isMember ? Check : undefined}
              selected={isMember}
              onPress={() =>
                dispatch(
                  outputChosen({
                    trackId: track.id,
                    groupId: isMember ? null : groupId,
                  }),
                )
              }
            />
          );
        })}
      </ChipRow>
    </Section>
  );
};

export default GroupMembers;
