import AudioLines from 'lucide-react-native/icons/audio-lines';
import SearchX from 'lucide-react-native/icons/search-x';
import Card from '../../../common/Card';
import EmptyState from '../../../common/EmptyState';
import styles from './style';

const stateOf = ({projects, error, reload}) => {
  if (error) {
    return {
      failed: true,
      title: 'Your projects could not be listed',
      message: error.message,
      action: {label: 'Try again', onPress: reload},
    };
  }
  if (!projects) {
    return {busy: true};
  }
  return projects.length > 0
    ? {
        icon: SearchX,
        title: 'No project has that name',
        message: 'Try fewer letters.',
      }
    : {
        icon: AudioLines,
        title: 'No projects yet — tap New',
        message: 'Everything you make stays on this device.',
      };
};

/** Says why the list is empty. `listing` is from `useProjectList`. */
const NoProjects = ({listing}) => (
  <Card style={styles.card}>
    <EmptyState {...stateOf(listing)} />
  </Card>
);

export default NoProjects;
