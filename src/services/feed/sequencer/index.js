import {createClipFeed} from './clipFeed';
import {createLaneFeed} from './laneFeed';
import {createPatternFeed} from './patternFeed';
import {createTimingFeed} from './timingFeed';

/** Patterns come before clips and lanes, which name them by number. */
const PARTS = [
  createTimingFeed,
  createPatternFeed,
  createClipFeed,
  createLaneFeed,
];

/** Keeps the song's timing, notes, clips and lanes in the engine. */
export const createSequencerFeed = engine => {
  const parts = PARTS.map(create => create(engine));
  return (now, before) => parts.forEach(feed => feed(now, before));
};
