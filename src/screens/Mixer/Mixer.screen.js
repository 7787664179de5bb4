import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import ChannelStrip from '../../components/feature/mixer/ChannelStrip';
import StripList from '../../components/feature/mixer/StripList';
import useSize from '../../hooks/useSize';
import {MASTER_ID} from '../../music/song/records';
import {selectProject, selectTracks} from '../../stores/selector';
import {selectStripIds} from '../../stores/selectors/mixing';
import {counted} from '../../utils/counted';
import styles from './Mixer.style';

const selectSubtitle = state =>
  `${selectProject(state).name} · ${counted(selectTracks(state).length, 'track')}`;

const MixerScreen = () => {
  const subtitle = useSelector(selectSubtitle);
  const stripIds = useSelector(selectStripIds);
  const [{height}, onLayout] = useSize();
  return (
    <ProjectFrame title="Mixer" subtitle={subtitle}>
      <View style={styles.desk} onLayout={onLayout}>
        {height > 0 && (
          <>
            <StripList stripIds={stripIds} height={height} />
            <ChannelStrip stripId={MASTER_ID} height={height} />
          </>
        )}
      </View>
    </ProjectFrame>
  );
};

export default MixerScreen;
