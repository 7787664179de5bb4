import {MASTER_ID} from '../../music/song/records';
import {renderToWavs} from './renderToWavs';

export const writeMixdown = (song, out, options) =>
  renderToWavs(song, [{stripId: MASTER_ID, path: out}], options);
