import {debounce} from 'lodash-es';
import {selectFolder, selectSong} from '../../stores/selector';
import {stopAll} from '../../utils/stopAll';
import {liveEngine} from '../AudioEngine';
import {soundFilesOf} from '../feed/sampling/soundFiles';
import {notify} from '../notices';
import {FAULT_MESSAGES} from './audioFaults';

/** A whole kit fails within a moment, and deserves one message. */
const GATHER_MS = 150;

const nameOf = (state, path) => {
  const {samples, audioFiles} = selectSong(state) ?? {};
  const record = Object.values({...samples, ...audioFiles}).find(
    ({fileUri}) => `${selectFolder(state)}/${fileUri}` === path,
  );
  return record?.name ?? record?.sourceName ?? 'A sound';
};

/** Tells the user of the sounds that the live engine has had to leave silent. */
export const reportFailedSounds = store => {
  const failures = [];
  const tell = debounce(() => {
    const [{path, fault}, ...others] = failures.splice(0);
    const more = others.length > 0 ? ` and ${others.length} more` : '';
    notify({
      tone: 'error',
      title: `${nameOf(store.getState(), path)}${more} cannot play`,
      detail: FAULT_MESSAGES[fault],
    });
  }, GATHER_MS);
  return stopAll(
    soundFilesOf(liveEngine).onFailure(failure => {
      failures.push(failure);
      tell();
    }),
    tell.cancel,
  );
};
