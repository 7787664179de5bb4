import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {startPattern} from '../../../../services/editing/startPattern';
import EmptyState from '../../../common/EmptyState';
import AddTrackSheet from '../../tracks/AddTrackSheet';

const NO_TRACK = {
  icon: Pencil,
  title: 'Nothing to edit yet',
  message: 'Add a drum or instrument track, and write its first pattern here.',
};

const AUDIO_TRACK = {
  icon: AudioWaveform,
  title: 'Audio has no notes',
  message:
    'Shape this track’s clips in the Arranger, or choose a drum or instrument track.',
};

const NoPattern = ({track}) => {
  const dispatch = useDispatch();
  const [isAdding, setAdding] = useState(false);
  if (!track) {
    return (
      <EmptyState
        {...NO_TRACK}
        action={{
          label: 'Add track',
          icon: Plus,
          onPress: () => setAdding(true),
        }}>
        {isAdding && <AddTrackSheet onClose={() => setAdding(false)} />}
      </EmptyState>
    );
  }
  return track.type === 'audio' ? (
    <EmptyState {...AUDIO_TRACK} />
  ) : (
    <EmptyState
      icon={Pencil}
      title="This track has no pattern"
      message="Start one, then tap in some notes."
      action={{
        label: 'New pattern',
        icon: Plus,
        onPress: () => dispatch(startPattern({trackId: track.id})),
      }}
    />
  );
};

export default NoPattern;
