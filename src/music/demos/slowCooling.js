import {beat, line} from './notation';

const SWING_PERCENT = 59;

const AB_MAJOR_9 = 'G3+Bb3+C4+Eb4';
const G_MINOR_7 = 'F3+Bb3+D4';
const C_7_FLAT_9 = 'E3+Bb3+Db4';
const F_MINOR_9 = 'Eb3+Ab3+C4+G4';
const BB_13 = 'D3+Ab3+C4+G4';
const EB_MAJOR_9 = 'G3+Bb3+D4+F4';
const C_MINOR_9 = 'Bb3+D4+Eb4+G4';
const F_9 = 'A3+C4+Eb4+G4';
const DB_9 = 'F3+B3+Eb4+Ab4';

const BACKBEAT = {
  kick: 'X... ...o ..X. .... | X..o .... .oX. ...o',
  snare: '.... X... .... X... | .... X..o .... X...',
  hat: 'x.o. x.oo x.o. x.o? | x.o. x.o. x.oo x...',
  openHat: '. | .... .... .... ..o.',
};

export const SLOW_COOLING = {
  id: 'slow-cooling',
  about: 'A swung, dusty beat with jazz chords',
  project: {
    name: 'Slow Cooling',
    tempo: 84,
    timeSigNum: 4,
    timeSigDen: 4,
    scaleRoot: 3,
    scaleName: 'major',
  },
  sections: {Intro: 4, Theme: 8, Bridge: 8, Return: 8, End: 2},
  master: {effects: {compressor: 'Mix Glue'}, limiterGainDb: 1.2},
  tracks: [
    {
      name: 'Drums',
      kit: 'ash',
      swingPercent: SWING_PERCENT,
      strip: {volumeDb: 0, reverbSend: 0.05},
      effects: {
        compressor: 'Parallel Crush',
        drive: ['Tape', {driveDb: 6, outputDb: 0}],
      },
      parts: {
        beat: beat(BACKBEAT),
        ride: beat({
          kick: 'x... .... ..x. .... | x... ...o ..x. ....',
          rim: '.... X... .... X..o',
          ride: 'o... o..? o... o..o',
        }),
        fill: beat({
          ...BACKBEAT,
          kick: 'X... ...o ..X. .... | X..o .... .... ....',
          snare: '.... X... .... X... | .... X..o x.oo ....',
          highTom: '. | .... .... .... xo..',
          lowTom: '. | .... .... .... ..xo',
        }),
        count: beat({
          hat: 'o... x... o... x... | o.o. x.o. o.o. x...',
          snare: '. | .... .... .... ..ox',
        }),
        last: beat({kick: 'x... .... .... ....', ride: 'X... .... .... ....'}),
      },
      plays: {
        Intro: '. count',
        Theme: 'beat fill',
        Bridge: 'ride fill',
        Return: 'beat fill',
        End: 'last .*',
      },
    },
    {
      name: 'Bass',
      glaze: 'Round Bass',
      swingPercent: SWING_PERCENT,
      strip: {volumeDb: 0},
      effects: {compressor: 'Even Bass'},
      parts: {
        walk: line(
          'Ab1! - - - - - . Eb2? . . Ab1 - - . A1? - | G1! - - - - . D2 - C2! - - - - . E2 -',
          'F2! - - - - . C2 - Bb1! - - - - . D2 - | Eb2! - - - - - . Bb1? . . Eb2 - C2 - Bb1 -',
        ),
        bridge: line(
          'C2! - - - - G1 C2 E2? | F2! - - - - C2 A1 G1? | Ab1! - - - - Eb2 Ab1 C2? | Db2! - - - Bb1 - - G1',
        ),
        last: line('Eb2! | - .'),
      },
      plays: {Theme: 'walk', Bridge: 'bridge', Return: 'walk', End: 'last'},
    },
    {
      name: 'Keys',
      glaze: 'Tine Keys',
      swingPercent: SWING_PERCENT,
      strip: {volumeDb: -4, reverbSend: 0.22},
      effects: {chorus: 'Classic', filter: ['Mellow', {cutoffHz: 7000}]},
      parts: {
        changes: line(
          `${AB_MAJOR_9}! - - - . ${AB_MAJOR_9}? - . | ${G_MINOR_7} - - . ${C_7_FLAT_9}! - - -`,
          `${F_MINOR_9} - - . ${BB_13} - - - | ${EB_MAJOR_9}! - - - . ${EB_MAJOR_9}? - .`,
        ),
        bridge: line(
          `${C_MINOR_9}! - . ${C_MINOR_9}? - - - . | ${F_9} - . ${F_9}? - - - .`,
          `${AB_MAJOR_9}! - . ${AB_MAJOR_9}? - - - . | ${DB_9}! ${BB_13}`,
        ),
        last: line(`Eb3+${EB_MAJOR_9}! | -`),
      },
      plays: {
        Intro: 'changes',
        Theme: 'changes',
        Bridge: 'bridge',
        Return: 'changes',
        End: 'last',
      },
      lanes: {'filter.cutoffHz': {0: 520, 4: 7000, 28: 7000, 30: 400}},
    },
    {
      name: 'Vibes',
      glaze: 'Soft Vibes',
      swingPercent: SWING_PERCENT,
      strip: {volumeDb: 0.5, pan: 0.18, delaySend: 0.18, reverbSend: 0.3},
      parts: {
        theme: line(
          '. . . . Eb5 - G5 Bb5! - - G5 - - - F5? Eb5? | F5 - - D5 - - Bb4? - Db5 - - E5 - - G5 -',
          'Ab5! - - - G5 - F5 C5 - - - - D5? - F5 - | G5 - - - - - - - - - . . . . . .',
        ),
        reply: line(
          '. . . . Eb5 - G5 C6! - - Bb5 - - - G5? Ab5? | Bb5! - - F5 - - D5? - E5 - - G5 - - Bb5 -',
          'Ab5 - G5? F5 - - Eb5 - D5 - - C5? - - D5 - | Eb5! - - - - - - - . . Bb4? - G4? - - -',
        ),
        last: line('. . G4? Bb4? D5 F5 Bb5 - - - - - - - - - | -'),
      },
      plays: {Theme: 'theme reply', Return: 'theme reply', End: 'last'},
      lanes: {delaySend: {27: 0.18, 28.5: 0.55}},
    },
    {
      name: 'Flute',
      glaze: 'Breath Flute',
      strip: {volumeDb: -1, pan: -0.18, delaySend: 0.14, reverbSend: 0.4},
      parts: {
        solo: line(
          '. G4 Bb4 C5 D5! - Eb5 D5 | C5 - - A4 G4 - - . | . Eb4 G4 Bb4 C5! - Eb5 C5 | B4 - - Ab4 G4 - F4 .',
          '. G4 Bb4 D5 G5! - F5 Eb5 | F5 - - D5 C5 - A4 . | . C5 Eb5 G5 Bb5! - G5 Eb5 | F5 - Eb5 B4 C5 - D5 -',
        ),
      },
      plays: {Bridge: 'solo'},
      lanes: {
        'midi:cc11': {
          12: 105,
          13: 127,
          14: 105,
          15: 122,
          16: 100,
          18.5: 127,
          20: 108,
        },
      },
    },
    {
      name: 'Strings',
      glaze: ['String Section', {attackMs: 500, cutoffHz: 1700}],
      strip: {volumeDb: -6, reverbSend: 0.5},
      effects: {eq: 'Clear the Lows'},
      parts: {
        halo: line('Eb4+C5 | D4+Bb4 E4+Bb4 | F4+Ab4 | G4+D5'),
        bridge: line('G3+Eb4 | A3+Eb4 | G3+Eb4 | Ab3+F4'),
      },
      plays: {Bridge: '. bridge', Return: 'halo'},
      lanes: {volumeDb: {16: -16, 20: -6, 26: -6, 28: -10}},
    },
    {
      name: 'Machine',
      kit: 'ember',
      swingPercent: SWING_PERCENT,
      strip: {volumeDb: -2, reverbSend: 0.25},
      parts: {
        ticks: beat({
          shaker: 'ooxo ooxo ooxo ooxo',
          clap: '. | .... .... .... x...',
          clave: '...o ..o. .... .... | .',
        }),
      },
      plays: {Return: 'ticks'},
    },
  ],
};
