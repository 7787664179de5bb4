import {useEffect, useState, useSyncExternalStore} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLayout from '../../../../hooks/useLayout';
import {onTasksChange, runningTasks} from '../../../../services/tasks';
import {colors} from '../../../../theme';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import Label from '../../../common/Label';
import Overlay from '../../../common/Overlay';
import ProgressBar from '../../../common/ProgressBar';
import styles from '../style';

/** Work that is over sooner than this shows nothing, since its card would only flash. */
const PATIENCE_MS = 300;
/** Room for what stands at the foot of a screen: the main button, or the transport and the dock. */
const FOOT_ROOM = {wide: 84, narrow: 144};

const TaskCard = ({title, progress, cancel}) => (
  <Card role="status" style={[styles.floating, styles.line]}>
    {progress === null && (
      <ActivityIndicator color={colors.amber} aria-label={title} />
    )}
    <View style={styles.message}>
      <Label variant="value" lines={1}>
        {title}
      </Label>
      {progress !== null && (
        <ProgressBar
          label={title}
          progress={progress}
          style={styles.progress}
        />
      )}
    </View>
    <Chip label="Cancel" onPress={cancel} />
  </Card>
);

const TaskCards = ({tasks}) => {
  const [isSlow, setSlow] = useState(false);
  const {isWide} = useLayout();
  const bottom =
    useSafeAreaInsets().bottom + FOOT_ROOM[isWide ? 'wide' : 'narrow'];
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <Overlay>
        <View style={[styles.tasks, {bottom}]}>
          {tasks.map(task => (
            <TaskCard key={task.id} {...task} />
          ))}
        </View>
      </Overlay>
    )
  );
};

const RunningTasks = () => {
  const tasks = useSyncExternalStore(onTasksChange, runningTasks);
  return tasks.length > 0 && <TaskCards tasks={tasks} />;
};

export default RunningTasks;
