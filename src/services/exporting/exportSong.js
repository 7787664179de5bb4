/** Writing an export, for the app and the command line alike. */
import {Refusal} from '../../music/Refusal';
import {songEndTick} from '../../music/song/queries';
import {barsToTicks} from '../../music/time';
import {Files} from '../Files';
import {writeMixdown} from './mixdown';
import {DEFAULT_EXPORT} from './options';

/** `write(song, out, options)` makes one file, or a folder; `suffix` ends its name. */
export const EXPORTS = {
  wav: {write: writeMixdown, suffix: '.wav', hasSoundOptions: true},
};

const rangeOf = (song, span) => {
  const {project} = song;
  if (songEndTick(song) === 0) {
    throw new Refusal('The song has no clips, so there is nothing to export.');
  }
  return span === 'loop'
    ? {
        startTick: barsToTicks(project.loopStartBar, project),
        endTick: barsToTicks(project.loopEndBar, project),
      }
    : {startTick: 0, endTick: songEndTick(song)};
};

const remarksOnMissingAudio = async ({samples, audioFiles}, folder) => {
  const names = [];
  for (const record of [samples, audioFiles].flatMap(Object.values)) {
    if (!(await Files.stat(`${folder}/${record.fileUri}`))) {
      names.push(record.name ?? record.sourceName);
    }
  }
  return names.length > 0 ? [`Missing audio: ${names.join(', ')}.`] : [];
};

/**
 * Writes the song of `options.folder` to `out`, where nothing may be yet; the caller clears up after
 * a failure. Gives `remarks`, the sentences that the user should read, and for sound also what
 * `renderToWavs` gives.
 */
export const exportSong = async (song, out, options) => {
  const {kind, span, ...rest} = {...DEFAULT_EXPORT, ...options};
  const range = rangeOf(song, span);
  const result = await EXPORTS[kind].write(song, out, {...rest, range});
  const missing = await remarksOnMissingAudio(song, rest.folder);
  return {...result, remarks: [...result.remarks, ...missing]};
};
