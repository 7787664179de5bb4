/** MIDI files for tests. An event is one of midi-file's, with a `tick` in place of its delta. */
import {sortBy} from 'lodash-es';
import {writeMidi} from 'midi-file';

export const midiNote = (tick, length, noteNumber, fields) => [
  {tick, type: 'noteOn', noteNumber, velocity: 100, ...fields},
  {tick: tick + length, type: 'noteOff', noteNumber, velocity: 0, ...fields},
];

export const midiControl = (tick, controllerType, value, fields) => ({
  tick,
  type: 'controller',
  controllerType,
  value,
  ...fields,
});

export const midiTempo = (tick, bpm) => ({
  tick,
  type: 'setTempo',
  microsecondsPerBeat: Math.round(60e6 / bpm),
});

export const midiName = (name, encoding = 'utf8') => ({
  tick: 0,
  type: 'trackName',
  text: Buffer.from(name, encoding).toString('latin1'),
});

const withDeltas = events =>
  sortBy(events.flat(2), 'tick').map((event, index, all) => ({
    channel: 0,
    ...event,
    deltaTime: event.tick - (all[index - 1]?.tick ?? 0),
  }));

export const midiBytes = (tracks, header) =>
  Buffer.from(
    writeMidi({
      header: {format: 1, ticksPerBeat: 960, ...header},
      tracks: tracks.map(events => [
        ...withDeltas(events),
        {deltaTime: 0, type: 'endOfTrack'},
      ]),
    }),
  );

/** Two bars of keys and drums at 100 BPM. */
export const smallBand = () =>
  midiBytes([
    [midiTempo(0, 100)],
    [midiName('Keys'), midiNote(0, 1920, 60), midiNote(3840, 1920, 67)],
    [
      midiName('Kit'),
      [0, 1920, 3840, 5760].map(tick => midiNote(tick, 120, 36, {channel: 9})),
    ],
  ]);
