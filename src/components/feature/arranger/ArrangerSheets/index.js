import AddTrackSheet from '../../tracks/AddTrackSheet';
import AddClipSheet from './AddClipSheet';
import AddLaneSheet from './AddLaneSheet';
import AudioClipSheet from './AudioClipSheet';
import BarsMenu from './BarsMenu';
import ClipsMenu from './ClipsMenu';
import LaneMenu from './LaneMenu';
import MarkerMenu from './MarkerMenu';
import NamingSheet from './NamingSheet';
import TempoChangeSheet from './TempoChangeSheet';
import TrackMenu from './TrackMenu';
import ViewSheet from './ViewSheet';

const SHEETS = {
  addTrack: AddTrackSheet,
  addClip: AddClipSheet,
  addLane: AddLaneSheet,
  audioClip: AudioClipSheet,
  clips: ClipsMenu,
  lane: LaneMenu,
  bars: BarsMenu,
  marker: MarkerMenu,
  naming: NamingSheet,
  tempoChange: TempoChangeSheet,
  track: TrackMenu,
  view: ViewSheet,
};

/** Whichever of the Arranger's sheets is open. */
const ArrangerSheets = ({arranger, actions}) => {
  const {name, subject, close} = arranger.sheet;
  const Shown = SHEETS[name];
  return (
    Shown && (
      <Shown
        arranger={arranger}
        actions={actions}
        subject={subject}
        onClose={close}
      />
    )
  );
};

export default ArrangerSheets;
