import {numberedFileName} from '../../formats/fileName';
import {allStrips, outputIdOf} from '../../music/routing';
import {MASTER_ID} from '../../music/song/records';
import {counted} from '../../utils/counted';
import {Files} from '../Files';
import {renderToWavs} from './renderToWavs';

const isReturn = ({type}) => type === 'return';

/** One file for each strip that feeds the master. A return that nothing is sent to gets none. */
export const writeStems = async (song, out, options) => {
  const strips = allStrips(song)
    .filter(strip => outputIdOf(song, strip) === MASTER_ID)
    .sort((a, b) => isReturn(a) - isReturn(b));
  const taps = strips.map(({id, name}, index) => ({
    stripId: id,
    path: `${out}/${numberedFileName(name, index, strips.length)}.wav`,
  }));
  const result = await renderToWavs(song, taps, options);
  const unused = taps.filter(
    (tap, index) => isReturn(strips[index]) && result.peaks[index] === 0,
  );
  await Promise.all(unused.map(({path}) => Files.remove(path)));
  const stems = counted(taps.length - unused.length, 'stem');
  return {
    ...result,
    remarks: [
      `${stems}, without the master’s fader and effects.`,
      ...result.remarks,
    ],
  };
};
