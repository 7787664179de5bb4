import {useSelector} from 'react-redux';
import NothingToPlay from '../../components/feature/play/NothingToPlay';
import {Component} from '../../music/song/components';
import {selectCurrentTrack} from '../../stores/selector';
import DrumPadsScreen from '../DrumPads/DrumPads.screen';
import KeyboardScreen from '../Keyboard/Keyboard.screen';

/** Pads or keys, whichever the current track is played with. */
const PlayScreen = () => {
  const track = useSelector(selectCurrentTrack);
  if (!track?.instrumentRef || track.frozen) {
    return <NothingToPlay track={track} />;
  }
  const Screen =
    track.instrumentRef === Component.drum ? DrumPadsScreen : KeyboardScreen;
  return <Screen key={track.id} track={track} />;
};

export default PlayScreen;
