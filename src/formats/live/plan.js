/**
 * How a song becomes a set. Live has none of our devices, so whatever one of them shapes is rendered:
 * the original goes into the set muted, with its render on an audio track beside it.
 */
import {mapValues, sortBy} from 'lodash-es';
import {stripAutomation} from '../../music/automation/stripAutomation';
import {isUnusedReturn} from '../../music/mixing/usedReturns';
import {gainToDb} from '../../music/params/decibels';
import {isRenderedLane} from '../../music/plugins/freezeSignature';
import {audibility} from '../../music/routing';
import {clipsOf, inOrder, slotsOf} from '../../music/song/queries';
import {
  DELAY_RETURN_ID,
  MASTER_ID,
  REVERB_RETURN_ID,
  makeClip,
  NEUTRAL_STRIP,
} from '../../music/song/records';
import {fileClip, needsWarping, patternClip, patternSlots} from './planClips';

export const workingSlots = (song, stripId) =>
  slotsOf(song, stripId).filter(slot => !slot.bypass);

const hasDevices = (song, {id}) => workingSlots(song, id).length > 0;

export const tracksToRender = song =>
  inOrder(song.tracks).filter(track => {
    const clips = clipsOf(song, track.id);
    const wouldDrift =
      song.project.tempoChanges.length > 0 && clips.some(needsWarping);
    return clips.length > 0 && (hasDevices(song, track) || wouldDrift);
  });

/** Unlike tracks, these are rendered after their faders, since they feed one another from there. */
export const busesToRender = song =>
  inOrder(song.buses).filter(
    bus =>
      bus.id !== MASTER_ID &&
      hasDevices(song, bus) &&
      !isUnusedReturn(song, bus),
  );

/** The song in which every track's output is its sound as it reaches its fader. */
export const songBeforeFaders = song => ({
  ...song,
  tracks: mapValues(song.tracks, track => ({
    ...track,
    ...NEUTRAL_STRIP,
    groupId: null,
  })),
  buses: mapValues(song.buses, bus => ({...bus, solo: false})),
  lanes: mapValues(song.lanes, lanes => lanes.filter(isRenderedLane)),
});

const contentOf = (song, strip, audioFiles) => {
  const clips = clipsOf(song, strip.id);
  if (strip.id in song.buses) {
    return {kind: strip.type};
  }
  if (strip.type === 'audio') {
    return {
      kind: 'audio',
      clips: clips
        .filter(clip => clip.audioFileId in audioFiles)
        .map(clip => fileClip(clip, audioFiles[clip.audioFileId], song.project))
        .filter(({from, to}) => to > from),
    };
  }
  return {
    kind: 'midi',
    clips: clips.filter(it => it.patternId).map(it => patternClip(song, it)),
    slots: patternSlots(song, strip.id),
  };
};

/**
 * Gives `{project, channels, master}` for ./set. `audioFiles` holds the copied files by id, and
 * `renders` the rendered ones by strip, each with the `gain` by which it was lowered.
 */
export const planSet = (song, {audioFiles, renders}) => {
  const {project} = song;
  const switchesOf = audibility(song);

  const channelsOf = (strip, members = []) => {
    const own = {
      stripId: strip.id,
      name: strip.name,
      color: strip.color,
      groupId: song.buses[strip.groupId]?.id,
      levels: strip,
      automation: stripAutomation(song, strip),
      isOn: switchesOf(strip).outputOn,
      clips: [],
      slots: [],
      ...contentOf(song, strip, audioFiles),
    };
    const file = renders[strip.id];
    if (!file) {
      return [{...own, isOn: own.isOn && own.kind !== 'return'}, ...members];
    }
    const whole = makeClip({
      startBar: 0,
      lengthBars: Infinity,
      gainDb: -gainToDb(file.gain),
    });
    const rendered = {
      ...own,
      kind: 'audio',
      name: `${strip.name} (audio)`,
      clips: [fileClip(whole, file, project)],
      slots: [],
      ...(strip.id in song.buses && {
        levels: NEUTRAL_STRIP,
        automation: {},
      }),
    };
    return [{...own, isOn: false}, ...members, rendered];
  };

  // A group stands where its first track does, with all its tracks after it.
  const tracks = inOrder(song.tracks);
  const topLevel = new Set(tracks.map(it => song.buses[it.groupId] ?? it));
  const returns = [DELAY_RETURN_ID, REVERB_RETURN_ID].map(id => song.buses[id]);
  const channels = [...topLevel, ...returns].flatMap(strip =>
    channelsOf(
      strip,
      tracks
        .filter(({groupId}) => groupId === strip.id)
        .flatMap(member => channelsOf(member)),
    ),
  );
  return {
    project,
    channels: sortBy(channels, ({kind}) => kind === 'return'),
    master: channelsOf(song.buses[MASTER_ID])[0],
  };
};
