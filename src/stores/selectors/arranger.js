import {slotsOf} from '../../music/song/queries';
import {selectCurrentTrack, selectSong} from '../selector';
import {selectIsFreezeStale, selectPluginStatus} from './plugins';
import {selectIsRecording, selectLaunches} from './transport';

/** The most pressing thing that a track's header should say, or null if there is none. */
export const selectTrackState = (state, track) => {
  const statuses = slotsOf(selectSong(state), track.id).map(
    slot => selectPluginStatus(state, slot.id)?.status,
  );
  const isArmed =
    track.type === 'audio' && selectCurrentTrack(state)?.id === track.id;
  const states = {
    missingPlugin: statuses.includes('missing'),
    stoppedPlugin: statuses.includes('stopped'),
    stale: selectIsFreezeStale(state, track.id),
    frozen: track.frozen,
    recording: isArmed && selectIsRecording(state),
    muted: track.mute,
    launched: track.id in selectLaunches(state),
    solo: track.solo,
    armed: isArmed,
  };
  return Object.keys(states).find(name => states[name]) ?? null;
};
