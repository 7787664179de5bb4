import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import useLayout from '../../../../hooks/useLayout';
import Glow from '../../../common/Glow';
import LearnBar from '../../midi/LearnBar';
import Dock from '../Dock';
import ProjectHeader from '../ProjectHeader';
import TransportBar from '../TransportBar';
import styles from './style';

// The dock keeps its own edge clear.
const EDGES_BESIDE_RAIL = ['top', 'right', 'bottom'];
const EDGES_ABOVE_DOCK = ['top', 'left', 'right'];

/** What every screen of an open project stands in. The other props are ProjectHeader's. */
const ProjectFrame = ({children, ...header}) => {
  const {isWide} = useLayout();
  return (
    <View style={[styles.screen, isWide && styles.wide]}>
      <Glow variant="corner" />
      <SafeAreaView
        edges={isWide ? EDGES_BESIDE_RAIL : EDGES_ABOVE_DOCK}
        style={styles.fill}>
        <ProjectHeader {...header} />
        <LearnBar />
        <View style={styles.fill}>{children}</View>
        {!isWide && <TransportBar style={styles.transport} />}
      </SafeAreaView>
      <Dock rail={isWide} />
    </View>
  );
};

export default ProjectFrame;
