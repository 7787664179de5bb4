/** The events that exports are made of, as `{tick, rank, bytes}`, and the file that holds them. */
import {strToU8} from 'fflate';
import {clamp} from 'lodash-es';
import {TICKS_PER_QUARTER} from '../../music/time';
import {eachStretch} from '../../utils/inSteps';
import {BEND_CENTRE, Cc, Meta} from './constants';

/** On one tick, notes end first and start last, so that each starts with its controls set. */
const Rank = {noteOff: 0, control: 1, noteOn: 2};

const RELEASE_VELOCITY = 64;

const sevenBit = value => clamp(Math.round(value), 0, 127);

export const bigEndian = (value, length) =>
  Array.from({length}, (_, at) => (value >>> (8 * (length - 1 - at))) & 0xff);

const variableNumber = value => {
  const bytes = [value & 0x7f];
  for (let rest = value >>> 7; rest > 0; rest >>>= 7) {
    bytes.unshift(0x80 | (rest & 0x7f));
  }
  return bytes;
};

const control = (tick, bytes) => ({tick, rank: Rank.control, bytes});

export const metaEvent = (tick, type, data) =>
  control(tick, [0xff, type, ...variableNumber(data.length), ...data]);

export const textEvent = (tick, type, text) =>
  metaEvent(tick, type, strToU8(text));

export const noteEvents = (channel, note) => [
  {
    tick: note.startTick,
    rank: Rank.noteOn,
    bytes: [0x90 | channel, note.pitch, Math.max(note.velocity, 1)],
  },
  {
    tick: note.startTick + Math.max(note.durationTicks, 1),
    rank: Rank.noteOff,
    bytes: [0x80 | channel, note.pitch, RELEASE_VELOCITY],
  },
];

/** `key` is 'program', 'pressure', 'bend' (from −1 to 1) or a controller's, such as 'cc64'. */
export const controlEvent = (channel, {tick = 0, key, value}) => {
  switch (key) {
    case 'program':
      return control(tick, [0xc0 | channel, value]);
    case 'pressure':
      return control(tick, [0xd0 | channel, sevenBit(value)]);
    case 'bend': {
      const bend = clamp(Math.round((value + 1) * BEND_CENTRE), 0, 0x3fff);
      return control(tick, [0xe0 | channel, bend & 0x7f, bend >> 7]);
    }
    default:
      return control(tick, [
        0xb0 | channel,
        Number(key.slice(2)),
        sevenBit(value),
      ]);
  }
};

export const parameterEvents = (channel, parameter, setting) =>
  [
    [Cc.rpnHigh, 0],
    [Cc.rpnLow, parameter],
    [Cc.dataEntry, setting],
    [Cc.rpnHigh, 127],
    [Cc.rpnLow, 127],
  ].map(([cc, value]) => controlEvent(channel, {key: `cc${cc}`, value}));

const chunk = (tag, body) => {
  const bytes = new Uint8Array(8 + body.length);
  bytes.set([...strToU8(tag), ...bigEndian(body.length, 4)]);
  bytes.set(body, 8);
  return bytes;
};

export const headerChunk = trackCount =>
  chunk(
    'MThd',
    [1, trackCount, TICKS_PER_QUARTER].flatMap(value => bigEndian(value, 2)),
  );

export function* trackChunk(events, endTick) {
  const inOrder = [...events].sort(
    (a, b) => a.tick - b.tick || a.rank - b.rank,
  );
  const lastTick = Math.max(inOrder.at(-1).tick, endTick);
  const body = [];
  let writtenTick = 0;
  const write = event => {
    const tick = Math.round(event.tick);
    body.push(...variableNumber(tick - writtenTick));
    event.bytes.forEach(byte => body.push(byte));
    writtenTick = tick;
  };
  yield* eachStretch(inOrder, some => some.forEach(write));
  write(metaEvent(lastTick, Meta.endOfTrack, []));
  return chunk('MTrk', body);
}
