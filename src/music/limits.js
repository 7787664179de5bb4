export const MIN_TEMPO = 20;
export const MAX_TEMPO = 300;
/** Imported tempo changes and sync peers may leave the tempo control's range. */
export const MIN_FOLLOWED_TEMPO = 1;
export const MAX_FOLLOWED_TEMPO = 999;
export const MAX_TIME_SIG_NUM = 32;
export const TIME_SIG_DENS = [2, 4, 8, 16];

export const MAX_NAME_LENGTH = 60;
export const MAX_TRACKS = 128;
export const MAX_GROUPS = 8;
export const MAX_BARS = 9999;
export const MAX_NOTES = 500000;
export const MAX_PATTERN_BARS = 64;
export const EFFECT_SLOTS = 4;
export const PADS_PER_BANK = 16;
export const MAX_PADS = 64;

const MEGABYTE = 1024 * 1024;
export const MAX_MIDI_FILE_BYTES = 16 * MEGABYTE;
export const MAX_DOCUMENT_BYTES = 256 * MEGABYTE;
export const MAX_AUDIO_FILE_SECONDS = 3600;
export const MAX_RECORDING_SECONDS = 600;
