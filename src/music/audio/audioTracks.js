import {withEntry} from '../song/change';
import {makeClip} from '../song/records';
import {secondsToTick, ticksToBars} from '../time';
import {withBareTrack} from '../tracks/trackEdits';

/** The record of `<id>.wav` in a project's folder. Its length is not rounded, so loops do not drift. */
export const makeAudioFile = ({id, sourceName}, {frames, sampleRateHz}) => ({
  id,
  fileUri: `${id}.wav`,
  durationMs: (1000 * frames) / sampleRateHz,
  sourceName,
});

/** Adds an audio track that plays the whole of a file from bar 1. */
export const withAudioTrack = (
  song,
  {trackId, name, audioFile, fadeSeconds = 0},
) => {
  const ticks = secondsToTick(audioFile.durationMs / 1000, song.project);
  const clip = makeClip({
    id: `${trackId}-clip`,
    trackId,
    name,
    audioFileId: audioFile.id,
    startBar: 0,
    // Rounding error must not add a tick to a file of whole bars.
    lengthBars: ticksToBars(Math.ceil(ticks - 1e-6), song.project),
    fadeInSeconds: fadeSeconds,
    fadeOutSeconds: fadeSeconds,
  });
  const filed = withEntry(song, 'audioFiles', audioFile.id, audioFile);
  return withEntry(
    withBareTrack(filed, {trackId, type: 'audio', name}),
    'clips',
    trackId,
    [clip],
  );
};
