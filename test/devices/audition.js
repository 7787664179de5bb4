import {line} from '../../src/music/demos/notation';
import {BAR_TICKS, buildSong} from '../support/songs';

const PHRASES = {
  Bass: 'C2 - . C2 G2 - Bb1 C2 | F2 - - - G1 - - .',
  Keys: 'G3+C4+E4 - - G3+C4+E4 - . A3+D4+F4 - | B3+D4+G4 - - .',
  Pad: 'G3+C4+E4 | A3+D4+F4',
  Lead: 'C4 - E4 G4 C5 - B4 G4 | A4 - - - E5 - - .',
  Pluck: 'C4 G4 E4 C5 G3 D4 B4 G4 | A3+E4 - C5 - E5 - - .',
};

/** Two bars of what a preset's kind is usually given to play. Their loudness is matched on this. */
export const audition = ({category, params}) => {
  const {lengthBars, notes} = line(PHRASES[category]);
  const placed = notes.map(({start, length, ...fields}) => ({
    startTick: start * BAR_TICKS,
    durationTicks: length * BAR_TICKS,
    ...fields,
  }));
  return buildSong({
    tracks: [{params, patterns: [{lengthBars, notes: placed}]}],
  });
};
