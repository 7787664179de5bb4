import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import {useDispatch} from 'react-redux';
import useSheet from '../../../../hooks/useSheet';
import {unfreezeTrack} from '../../../../services/freeze/actions';
import EmptyState from '../../../common/EmptyState';
import ProjectFrame from '../../frame/ProjectFrame';
import AddTrackSheet from '../../tracks/AddTrackSheet';

/** The Play screen of a frozen track, an audio track, or a song with no track at all. */
const NothingToPlay = ({track}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  return (
    <ProjectFrame title={track?.name ?? 'Play'} picksTrack={Boolean(track)}>
      {track?.frozen ? (
        <EmptyState
          icon={Snowflake}
          title="This track is frozen"
          message="Its instrument is resting. Unfreeze it to play."
          action={{
            label: 'Unfreeze',
            onPress: () => dispatch(unfreezeTrack(track.id)),
          }}
        />
      ) : (
        <EmptyState
          icon={LayoutGrid}
          title={track ? 'This track holds audio' : 'Nothing to play yet'}
          message={`Pads and keys play a drum or instrument track. ${track ? 'Tap the name above to choose one.' : 'Add one to begin.'}`}
          action={{
            label: 'Add track',
            icon: Plus,
            onPress: () => sheet.open('add'),
          }}
        />
      )}
      {sheet.name && <AddTrackSheet onClose={sheet.close} />}
    </ProjectFrame>
  );
};

export default NothingToPlay;
