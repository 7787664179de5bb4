/** Writing an export, for the app and the command line alike. */
import {Refusal} from '../../music/Refusal';
import {songEndTick} from '../../music/song/queries';
import {barsToTicks} from '../../music/time';
import {writeArchive} from './archive';
import {writeLiveSet} from './liveSet';
import {writeMidiFile} from './midiFile';
import {writeMixdown} from './mixdown';
import {DEFAULT_EXPORT} from './options';
import {writeStems} from './stems';

/** `write(song, out, options)` makes one file, or a folder; `suffix` ends its name. */
export const EXPORTS = {
  wav: {write: writeMixdown, suffix: '.wav', hasSoundOptions: true},
  stems: {
    write: writeStems,
    suffix: ' Stems',
    hasSoundOptions: true,
    isFolder: true,
  },
  midi: {write: writeMidiFile, suffix: '.mid'},
  live: {write: writeLiveSet, suffix: ' Project', isFolder: true},
  archive: {write: writeArchive, suffix: '.kilnbeat', takesEmptySong: true},
};

const rangeOf = (song, span) =>
  span === 'loop'
    ? {
        startTick: barsToTicks(song.project.loopStartBar, song.project),
        endTick: barsToTicks(song.project.loopEndBar, song.project),
      }
    : {startTick: 0, endTick: songEndTick(song)};

/**
 * Writes the song of `options.folder` to `out`, where nothing may be yet; the caller clears up after
 * a failure. Gives `remarks`, the sentences that the user should read, and for sound also what
 * `renderToWavs` gives.
 */
export const exportSong = async (song, out, options) => {
  const {kind, span, ...rest} = {...DEFAULT_EXPORT, ...options};
  const {write, hasSoundOptions, takesEmptySong} = EXPORTS[kind];
  if (songEndTick(song) === 0 && !takesEmptySong) {
    throw new Refusal('The song has no clips, so there is nothing to export.');
  }
  const range = rangeOf(song, hasSoundOptions ? span : 'song');
  return write(song, out, {...rest, range});
};
