import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import styles from './App.style';
import CrashGuard from './components/feature/feedback/CrashGuard';
import Notices from './components/feature/feedback/Notices';
import RunningTasks from './components/feature/feedback/RunningTasks';
import Navigator from './navigator';
import {startJobs} from './services/jobs';
import {notify} from './services/notices';
import {openStore} from './stores';

const onRefusal = ({message}) => notify({tone: 'error', title: message});

const Studio = ({store}) => {
  // A parent's effect runs after its children's, so Notices hears even the first job's failure.
  useEffect(() => startJobs(store), [store]);
  return (
    <Provider store={store}>
      <CrashGuard>
        <Navigator />
      </CrashGuard>
      <RunningTasks />
      <Notices />
    </Provider>
  );
};

const App = () => {
  const [store, setStore] = useState(null);
  useEffect(() => {
    openStore({onRefusal}).then(setStore);
  }, []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>{store && <Studio store={store} />}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
