import {MAX_RECORDING_SECONDS} from '../../music/limits';

/** What the user is told for each of the core's `AudioFault`s. */
export const FAULT_MESSAGES = {
  missing: 'The audio file is missing.',
  notAudio: 'The file is damaged: it is not WAV or AIFF audio.',
  noFormat:
    'The file is damaged: the part that gives its sample rate and channels is missing.',
  badFormat:
    'The file is damaged: its sample rate, bit depth or channel count is impossible.',
  compressed:
    'The audio inside uses a compression, such as ADPCM, that Kilnbeat cannot read. Save it as PCM.',
  noSound: 'The file holds no sound: it ends before its audio data.',
  tooLong: `A pad can hold at most ${MAX_RECORDING_SECONDS / 60} minutes of sound.`,
};
