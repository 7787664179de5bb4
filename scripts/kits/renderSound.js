import {range} from 'lodash-es';
import {dbToGain} from '../../src/music/params/decibels';
import {seededRandom} from '../../src/music/random';
import Ash from './recipes/ash';
import Clay from './recipes/clay';
import Ember from './recipes/ember';
import Foundry from './recipes/foundry';
import {chain, envelope, highPass, peakOf} from './shapers';
import {RATE_HZ} from './sources';

/** By kit and sound name, each `[peakDb, sound, ...shapers]`. */
const RECIPES = {Ash, Clay, Ember, Foundry};

const DC_BLOCK_HZ = 14;
const CLOSING_SHARE = 0.25;

/** Takes what is left of a decay smoothly down to nothing. */
const closeBy = endSeconds =>
  envelope(seconds => {
    const share = Math.min((1 - seconds / endSeconds) / CLOSING_SHARE, 1);
    return Math.sin((share * Math.PI) / 2) ** 2;
  });

const seedOf = text =>
  [...text].reduce((seed, letter) => seed + letter.charCodeAt(0), 0);

/** Gives the channels of a factory sound, the same every time. */
export const renderSound = ({id, name, collection, durationMs, channels}) => {
  const [peakDb, ...steps] = RECIPES[collection][name];
  const sound = chain(
    ...steps,
    highPass(DC_BLOCK_HZ),
    closeBy(durationMs / 1000),
  );
  const sides = range(channels).map(side =>
    sound({
      frames: (durationMs * RATE_HZ) / 1000,
      random: seededRandom(seedOf(id)),
      scatter: seededRandom(seedOf(id) * (side + 2)),
    }),
  );
  const gain = dbToGain(peakDb) / Math.max(...sides.map(peakOf));
  return sides.map(samples => samples.map(sample => sample * gain));
};
