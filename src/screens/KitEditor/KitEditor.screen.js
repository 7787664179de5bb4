import Drum from 'lucide-react-native/icons/drum';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import KitWorkbench from '../../components/feature/kits/KitWorkbench';
import NothingToPlay from '../../components/feature/play/NothingToPlay';
import {Component} from '../../music/song/components';
import {selectCurrentTrack} from '../../stores/selector';
import {selectKit} from '../../stores/selectors/play';
import {counted} from '../../utils/counted';

const KitEditorScreen = () => {
  const track = useSelector(selectCurrentTrack);
  const kitName = useSelector(state => selectKit(state, track?.id)?.name);
  const padCount = useSelector(
    state => selectKit(state, track?.id)?.pads.length,
  );
  if (track?.frozen) {
    return <NothingToPlay track={track} />;
  }
  if (kitName === undefined) {
    return (
      <ProjectFrame title="Kit Editor" picksTrack>
        <EmptyState
          icon={Drum}
          title="No kit here"
          message="Tap the title above and choose a drum track."
        />
      </ProjectFrame>
    );
  }
  const onKeys = track.instrumentRef === Component.keys;
  return (
    <ProjectFrame
      title={kitName}
      subtitle={`${track.name} · ${onKeys ? 'across the keys' : counted(padCount, 'pad')}`}>
      <KitWorkbench
        key={track.id}
        trackId={track.id}
        color={track.color}
        onKeys={onKeys}
      />
    </ProjectFrame>
  );
};

export default KitEditorScreen;
