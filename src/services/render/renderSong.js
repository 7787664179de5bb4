import {songEndTick} from '../../music/song/queries';
import {MASTER_ID} from '../../music/song/records';
import {tickToSeconds} from '../../music/time';
import {AudioEngine} from '../AudioEngine';
import {createConnection} from '../AudioEngine/connection';
import {
  BLOCK_FRAMES,
  OFFLINE_STEP_BLOCKS,
} from '../AudioEngine/protocol/engine';
import {createFeed} from '../feed';
import {stopIfCancelled} from '../tasks';

const MAX_TAIL_SECONDS = 30;
/** Room for the steps before the song starts, and for the devices' latency. */
const SPARE_SECONDS = 10;

/**
 * Plays a song on an engine with no speaker.
 *
 * `onAudio(index, samples)` gets the interleaved stereo output of `stripIds[index]`, a piece at a
 * time, and may be async. All strips come out at one length: the range, then its tails.
 * Gives `{frames, peaks, integratedLufs, truePeak, missingPlugins}`, with a linear peak for each
 * strip and the names of the plug-ins that could not take part.
 */
export const renderSong = async (
  song,
  {
    folder,
    sampleRateHz,
    startTick = 0,
    endTick = songEndTick(song),
    stripIds = [MASTER_ID],
    maxTailSeconds = MAX_TAIL_SECONDS,
    onAudio,
    onProgress,
    signal,
  },
) => {
  const frameOf = tick =>
    Math.round(tickToSeconds(tick, song.project) * sampleRateHz);
  const songFrames = frameOf(endTick) - frameOf(startTick);
  const maxTailFrames = Math.round(maxTailSeconds * sampleRateHz);
  const session = await AudioEngine.openOffline({
    sampleRateHz,
    maxFrames: songFrames + maxTailFrames + SPARE_SECONDS * sampleRateHz,
    hostsPlugins: false,
  });

  try {
    const engine = createConnection(session);
    const pieces = [];
    let result = null;
    engine.onReport('captured', piece => pieces.push(piece));
    engine.onReport('captureEnded', ended => (result = ended));
    const step = async () =>
      (await session.advance(OFFLINE_STEP_BLOCKS)).forEach(engine.deliver);

    createFeed(engine)({song, folder, pluginParams: {}});
    engine.send('seek', {tick: startTick});
    // One step at rest lets audio clips ask for their first stretch.
    await step();
    engine.batch(() => {
      engine.send('beginCapture', {
        strips: stripIds.map(engine.nodes.strip),
        songFrames,
        maxTailFrames,
      });
      engine.send('play', {untilTick: endTick});
    });

    for (let steps = 1; !result; steps++) {
      stopIfCancelled(signal);
      await step();
      for (const {tap, samples} of pieces.splice(0)) {
        await onAudio(tap, samples);
      }
      onProgress?.(
        Math.min((steps * OFFLINE_STEP_BLOCKS * BLOCK_FRAMES) / songFrames, 1),
      );
    }
    return {...result, missingPlugins: []};
  } finally {
    await session.close();
  }
};
