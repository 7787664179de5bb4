import {numberedFileName} from '../../formats/fileName';
import {isUnusedReturn} from '../../music/mixing/usedReturns';
import {allStrips, outputIdOf} from '../../music/routing';
import {MASTER_ID} from '../../music/song/records';
import {counted} from '../../utils/counted';
import {renderToWavs} from './renderToWavs';

const isReturn = ({type}) => type === 'return';

/** One file for each strip that feeds the master. A return that nothing is sent to gets none. */
export const writeStems = async (song, out, options) => {
  const strips = allStrips(song)
    .filter(strip => outputIdOf(song, strip) === MASTER_ID)
    .filter(strip => !isUnusedReturn(song, strip))
    .sort((a, b) => isReturn(a) - isReturn(b));
  const taps = strips.map(({id, name}, index) => ({
    stripId: id,
    path: `${out}/${numberedFileName(name, index, strips.length)}.wav`,
  }));
  const result = await renderToWavs(song, taps, options);
  return {
    ...result,
    remarks: [
      `${counted(taps.length, 'stem')}, without the master’s fader and effects.`,
      ...result.remarks,
    ],
  };
};
