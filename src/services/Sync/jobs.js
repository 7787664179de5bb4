import {selectSettings} from '../../stores/selector';
import {syncChanged} from '../../stores/slices/sync';
import {stopAll} from '../../utils/stopAll';
import {keepEngineTold} from '../feed/keepEngineTold';
import {Sync} from '.';

const selectSyncEnabled = state => selectSettings(state).syncEnabled;

export const startSyncJobs = store => {
  const keep = key => value => store.dispatch(syncChanged({[key]: value}));
  Sync.readHost().then(keep('host'));
  return stopAll(
    ...Sync.contract.events.map(name => Sync.on(name, keep(name))),
    keepEngineTold(store, selectSyncEnabled, on => {
      if (!Sync.capabilities.whyNoSync) {
        Sync.setEnabled(on);
      }
    }),
  );
};
