/** Enough of MP3 to know one and judge its length; the platform decodes it. */
import {range, sumBy} from 'lodash-es';
import {hasTag} from '../bytes';

const MPEG_1_KBPS = [
  32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG_2_KBPS = [8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** By the header's two version bits. */
const VERSIONS = [
  {rates: [11025, 12000, 8000], kbps: MPEG_2_KBPS, samples: 576},
  undefined,
  {rates: [22050, 24000, 16000], kbps: MPEG_2_KBPS, samples: 576},
  {rates: [44100, 48000, 32000], kbps: MPEG_1_KBPS, samples: 1152},
];

/** Other data may look like one frame's header, but not like this many in a row. */
const SURE_FRAMES = 3;
const PROBES = 32;
const PROBE_BYTES = 8192;
const ID3_HEAD_BYTES = 10;

const frameAt = (bytes, at) => {
  const isLayerThree = bytes[at] === 0xff && (bytes[at + 1] & 0xe6) === 0xe2;
  const version = isLayerThree && VERSIONS[(bytes[at + 1] >> 3) & 3];
  if (!version) {
    return null;
  }
  const fields = bytes[at + 2];
  const [kbps, rateHz] = [
    version.kbps[(fields >> 4) - 1],
    version.rates[(fields >> 2) & 3],
  ];
  const size =
    Math.floor((version.samples * kbps * 125) / rateHz) + ((fields >> 1) & 1);
  return size ? {size, seconds: version.samples / rateHz} : null;
};

const framesFrom = (bytes, start) => {
  const frames = [];
  for (let at = start, frame; (frame = frameAt(bytes, at)); at += frame.size) {
    frames.push(frame);
  }
  return frames;
};

const firstRunIn = bytes => {
  const start = bytes.findIndex(
    (byte, at) => byte === 0xff && framesFrom(bytes, at).length >= SURE_FRAMES,
  );
  return framesFrom(bytes, start);
};

export const isMp3 = head =>
  hasTag(head, 0, 'ID3') ||
  frameAt(head, 0) !== null ||
  firstRunIn(head).length > 0;

const tagBytesOf = head =>
  hasTag(head, 0, 'ID3')
    ? ID3_HEAD_BYTES +
      head.subarray(6).reduce((size, byte) => size * 128 + byte, 0)
    : 0;

/** Judges the length from the bit rate at places all through the file, since a header may lie. */
export const estimateMp3Seconds = async ({size, read}) => {
  const start = Math.min(tagBytesOf(await read(0, ID3_HEAD_BYTES)), size);
  const step = Math.max(Math.ceil((size - start) / PROBES), PROBE_BYTES);
  const probes = await Promise.all(
    range(start, size, step).map(at => read(at, PROBE_BYTES)),
  );
  const frames = probes.flatMap(firstRunIn);
  return frames.length > 0
    ? ((size - start) * sumBy(frames, 'seconds')) / sumBy(frames, 'size')
    : 0;
};
