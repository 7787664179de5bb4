import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import {Component} from '../../music/song/components';
import {selectCurrentTrack} from '../../stores/selector';
import DrumPadsScreen from '../DrumPads/DrumPads.screen';
import KeyboardScreen from '../Keyboard/Keyboard.screen';

/** Pads or keys, whichever the current track is played with. */
const PlayScreen = () => {
  const track = useSelector(selectCurrentTrack);
  if (!track?.instrumentRef) {
    return (
      <ProjectFrame title={track?.name ?? 'Play'} picksTrack>
        <EmptyState
          icon={LayoutGrid}
          title="Nothing to play yet"
          message="Pads and keys play a drum or instrument track."
        />
      </ProjectFrame>
    );
  }
  const Screen =
    track.instrumentRef === Component.drum ? DrumPadsScreen : KeyboardScreen;
  return <Screen key={track.id} track={track} />;
};

export default PlayScreen;
