/**
 * The factory kits, whose audio scripts/kits synthesises. Projects keep their copies of a sound by
 * its id, so a sound that changes needs a new name.
 */
import {kebabCase} from 'lodash-es';
import {makePad} from '../song/records';

export const FACTORY_RATE_HZ = 48000;
export const DEFAULT_KIT_ID = 'foundry';

/** Every kit has the same General MIDI notes on the same pads, so a beat survives a change of kit. */
const PADS = [
  {note: 36},
  {note: 38},
  {note: 39},
  {note: 37},
  {note: 42, pan: -0.1, chokeGroup: 1},
  {note: 46, pan: -0.1, chokeGroup: 1},
  {note: 70, pan: 0.25},
  {note: 51, pan: 0.2},
  {note: 45, pan: 0.25},
  {note: 47},
  {note: 50, pan: -0.25},
  {note: 49, pan: -0.15},
  {note: 56, pan: 0.15},
  {note: 75, pan: -0.2},
  {note: 35, chokeGroup: 2},
  {note: 40},
];

const mono = (name, durationMs) => ({name, durationMs, channels: 1});
const stereo = (name, durationMs) => ({name, durationMs, channels: 2});

const factoryKit = (name, about, sounds) => {
  const id = kebabCase(name);
  const withIds = sounds.map(sound => {
    const soundId = `${id}-${kebabCase(sound.name)}`;
    return {
      ...sound,
      id: soundId,
      path: `factory/${soundId}.wav`,
      sampleRate: FACTORY_RATE_HZ,
      isFactory: true,
      collection: name,
    };
  });
  return {
    id,
    name: `${name} Kit`,
    about,
    isFactory: true,
    sounds: withIds,
    pads: PADS.map((pad, index) =>
      makePad({...pad, index, sampleId: withIds[index].id}),
    ),
  };
};

export const FACTORY_KITS = [
  factoryKit('Foundry', 'Tight, punchy and bright', [
    mono('Kick', 500),
    stereo('Snare', 500),
    stereo('Clap', 600),
    mono('Rim', 160),
    mono('Closed hat', 180),
    mono('Open hat', 900),
    mono('Shaker', 200),
    stereo('Ride', 3000),
    mono('Low tom', 900),
    mono('Mid tom', 750),
    mono('High tom', 600),
    stereo('Crash', 3200),
    mono('Cowbell', 500),
    mono('Clave', 160),
    mono('Sub', 1600),
    stereo('Snap', 400),
  ]),
  factoryKit('Ember', 'A warm analogue drum machine', [
    mono('Kick', 800),
    mono('Snare', 350),
    mono('Clap', 600),
    mono('Rim', 80),
    mono('Closed hat', 120),
    mono('Open hat', 750),
    mono('Maracas', 100),
    mono('Ride', 1800),
    mono('Low tom', 750),
    mono('Mid tom', 600),
    mono('High tom', 500),
    mono('Cymbal', 2800),
    mono('Cowbell', 650),
    mono('Clave', 90),
    mono('Boom', 2400),
    mono('Zap', 250),
  ]),
  factoryKit('Ash', 'Dusty drums in a small room', [
    stereo('Kick', 500),
    stereo('Snare', 650),
    stereo('Clap', 600),
    stereo('Side stick', 400),
    stereo('Closed hat', 350),
    stereo('Open hat', 1200),
    mono('Cabasa', 220),
    stereo('Ride', 3200),
    stereo('Floor tom', 1100),
    stereo('Mid tom', 900),
    stereo('High tom', 800),
    stereo('Crash', 3200),
    mono('Cowbell', 400),
    mono('Sticks', 150),
    mono('Thump', 1000),
    stereo('Rimshot', 650),
  ]),
  factoryKit('Clay', 'Hand drums, wood and bells', [
    mono('Cajon', 450),
    mono('Cajon slap', 350),
    stereo('Hands', 500),
    mono('Wood block', 200),
    mono('Tambourine', 400),
    mono('Jingles', 900),
    mono('Caxixi', 250),
    mono('Triangle', 2800),
    mono('Tumba', 700),
    mono('Conga', 550),
    mono('Bongo', 300),
    stereo('Gong', 4200),
    mono('Agogo', 650),
    mono('Clave', 220),
    mono('Udu', 900),
    mono('Guiro', 400),
  ]),
];

export const FACTORY_SOUNDS = FACTORY_KITS.flatMap(kit => kit.sounds);
