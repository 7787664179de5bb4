import {Refusal} from '../music/Refusal';

export const WAV_HEADER_BYTES = 44;
export const FLOAT_BITS = 32;

const PCM = 1;
const IEEE_FLOAT = 3;
const MAX_FILE_BYTES = 2 ** 32 - 1;

/** What comes before the interleaved samples of a WAV file. */
export const wavHeader = ({frames, channels, sampleRateHz, bits}) => {
  const frameBytes = (channels * bits) / 8;
  const dataBytes = frames * frameBytes;
  if (WAV_HEADER_BYTES + dataBytes > MAX_FILE_BYTES) {
    throw new Refusal(
      'This is too long for a WAV file, which holds at most 4 GB.',
    );
  }
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const setTag = (at, tag) =>
    header.set(
      Array.from(tag, letter => letter.charCodeAt(0)),
      at,
    );
  setTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  setTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, bits === FLOAT_BITS ? IEEE_FLOAT : PCM, true);
  view.setUint16(22, channels, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, bits, true);
  setTag(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
};
