import {bareSong} from '../../music/song/newSong';
import {createMixerFeed} from './mixerFeed';
import {createSamplingFeed} from './sampling';
import {createSequencerFeed} from './sequencer';

/** Each takes the engine, and gives `(now, before) => void`, which sends what differs. */
const PARTS = [createMixerFeed, createSamplingFeed, createSequencerFeed];

/** What an engine holds when it is new, and when no song is open. */
export const NOTHING = {
  song: {...bareSong({}), buses: {}, slots: {}},
  folder: null,
  pluginParams: {},
};

/** Gives the function that brings an engine up to `{song, folder, pluginParams}`, in one batch. */
export const createFeed = engine => {
  const parts = PARTS.map(create => create(engine));
  let held = NOTHING;
  const moveTo = now => {
    const before = held;
    held = now;
    parts.forEach(feed => feed(now, before));
  };
  return now =>
    engine.batch(() => {
      // A duplicated project shares its ids with the original, but not its files.
      if (now.folder !== held.folder) {
        moveTo(NOTHING);
      }
      moveTo(now);
    });
};
