import {beat, figure, line} from './notation';

// Every bar is counted 2 + 2 + 3. The verse is Dm, B♭, Gm, A and the chorus F, C, Gm, A.
const VERSE = [
  'D3+A3+D4+E4+F4',
  'Bb2+F3+Bb3+D4+F4',
  'G2+G3+Bb3+D4+G4',
  'A2+E3+A3+C#4+E4',
];
const CHORUS = ['F3+A3+C4+F4+G4', 'C3+G3+C4+E4+G4', ...VERSE.slice(2)];
const VERSE_ROOTS = ['D2+A2+D3', 'Bb1+F2+Bb2', 'G1+D2+G2', 'A1+E2+A2'];
const CHORUS_ROOTS = ['F1+C2+F2', 'C2+G2+C3', ...VERSE_ROOTS.slice(2)];

const PICKING = '1! - 3 2? 5! - 3 2? 4! - 3 2? 5 3?';
const BASS_STEPS = '1! - . 1? 1 - . 1? 3! - 2 . 1 2?';
const DOWNBEAT = 'X... .... ......';

const STRIDE = {
  kick: 'X... x... ....o. | X... x..o ......',
  snare: '.... .... X..... | .... .... X..o.o',
  hat: 'x.o. x.o. x.o.xo',
};
const RIDING = {
  kick: 'X..o X... ...ox.',
  snare: '.... .... X....?',
  ride: 'x.o. x.o. x.o.o.',
  clap: '.... .... x.....',
};

export const SEVEN_EMBERS = {
  id: 'seven-embers',
  about: 'A dance in seven, with hand drums',
  project: {
    name: 'Seven Embers',
    tempo: 126,
    timeSigNum: 7,
    timeSigDen: 8,
    scaleRoot: 2,
    scaleName: 'minor',
  },
  sections: {Intro: 4, Verse: 16, Chorus: 8, Hush: 8, Finale: 16, End: 2},
  master: {effects: {compressor: 'Mix Glue'}, limiterGainDb: 1.5},
  tracks: [
    {
      name: 'Hand drums',
      kit: 'clay',
      strip: {volumeDb: -3.5, reverbSend: 0.16},
      parts: {
        dance: beat({
          lowTom: 'X... .... x..... | X... .... x.....',
          midTom: '.... x... ....x. | .... x..o ..x...',
          highTom: '..xo ..xo ..xo.o | ..xo ..x. ...o22',
          hat: 'x.o. x.o. x.o.o.',
        }),
        udu: beat({
          sub: 'x... .... o.....',
          shaker: 'xooo xooo xooooo',
          ride: 'o... .... ...... | .',
        }),
        gong: beat({crash: DOWNBEAT, sub: DOWNBEAT}),
      },
      plays: {
        Intro: 'dance',
        Verse: 'dance',
        Chorus: 'dance',
        Hush: 'gong udu*',
        Finale: 'dance',
        End: 'gong .*',
      },
    },
    {
      name: 'Drums',
      kit: 'foundry',
      strip: {volumeDb: -6, reverbSend: 0.08},
      effects: {
        eq: 'Drum Punch',
        compressor: ['Drum Snap', {thresholdDb: -10, makeupDb: 1}],
      },
      parts: {
        stride: beat(STRIDE),
        ride: beat(RIDING),
        crash: beat({...RIDING, crash: DOWNBEAT}),
        fill: beat({
          kick: 'X... x... x.....',
          snare: '..xo .... ......',
          highTom: '.... Xoxo ......',
          midTom: '.... .... Xox...',
          lowTom: '.... .... ...xXx',
        }),
        last: beat({kick: DOWNBEAT, crash: DOWNBEAT}),
      },
      plays: {
        Intro: '. fill',
        Verse: 'stride fill',
        Chorus: 'crash ride* fill',
        Hush: '. fill',
        Finale: 'crash ride* fill',
        End: 'last .*',
      },
    },
    {
      name: 'Bass',
      glaze: 'Finger Bass',
      strip: {volumeDb: -2},
      effects: {drive: 'Warmth', eq: 'Bass Weight'},
      parts: {
        verse: figure(BASS_STEPS, VERSE_ROOTS),
        chorus: figure(BASS_STEPS, CHORUS_ROOTS),
        held: figure('1', VERSE_ROOTS),
        last: line('D2! | .'),
      },
      plays: {
        Verse: 'verse',
        Chorus: 'chorus',
        Hush: '. held',
        Finale: 'verse chorus chorus',
        End: 'last',
      },
    },
    {
      name: 'Lute',
      glaze: 'Steel String',
      strip: {volumeDb: -5.5, pan: -0.25, reverbSend: 0.2},
      effects: {eq: 'Presence', chorus: 'Widen'},
      parts: {
        verse: figure(PICKING, VERSE),
        chorus: figure(PICKING, CHORUS),
        last: line('D3+A3+D4+F#4! | -'),
      },
      plays: {
        Intro: 'verse',
        Verse: 'verse',
        Chorus: 'chorus',
        Hush: '. verse',
        Finale: 'verse chorus chorus',
        End: 'last',
      },
      lanes: {'glaze.cutoffHz': {0: 420, 4: 1050, 28: 1050, 32: 120, 36: 1300}},
    },
    {
      name: 'Reed',
      glaze: 'Reed',
      strip: {volumeDb: -2, pan: 0.1, delaySend: 0.1, reverbSend: 0.28},
      parts: {
        tune: line(
          'A4! - D5 - E5 F5 E5 | D5! - - - F5 - - - E5 F5? E5 - D5 - | Bb4! - D5 - G5 F5 D5 | E5! - - - - - . . C#5 D5? C#5 - Bb4 -',
          'A4! - D5 - E5 F5 G5 | A5! - - - F5 - - - G5 A5? G5 - F5 - | G5! F5 E5 D5 E5 D5 Bb4 | C#5! - A4 - - - .',
        ),
        chorus: line(
          'A5! - - - G5 F5 G5 | E5! - C5 - - D5 E5 | D5! - G5 - Bb5 A5 G5 | A5! - - - - . G5',
          'A5! - C6 - Bb5 A5 G5 | G5! - E5 - - F5 G5 | Bb5! A5 G5 F5 G5 F5 D5 | E5! - - - F5 E5? D5 - C#5 - D5 - E5 -',
        ),
        last: line('D5! | .'),
      },
      plays: {
        Verse: 'tune',
        Chorus: 'chorus',
        Finale: 'tune chorus',
        End: 'last',
      },
      lanes: {'midi:cc1': {23: 0, 23.7: 60, 23.8: 0, 52: 0, 53: 70}},
    },
    {
      name: 'Bells',
      glaze: 'Music Box',
      strip: {volumeDb: -7, pan: 0.3, delaySend: 0.3, reverbSend: 0.45},
      parts: {
        descant: line(
          'D6 - A5 - F6 - - | F6 - D6 - Bb5 - - | G5 - Bb5 - D6 - - | E6 - C#6 - A5 - -',
        ),
      },
      plays: {
        Verse: '. descant descant',
        Hush: 'descant',
        Finale: 'descant descant .*',
      },
      lanes: {volumeDb: {27: -9, 28: -3, 35: -3, 36: -8}},
    },
    {
      name: 'Choir',
      glaze: 'Choir Haze',
      strip: {volumeDb: -11, reverbSend: 0.5},
      effects: {eq: 'Clear the Lows'},
      parts: {
        verse: figure('2+3+5', VERSE),
        chorus: figure('2+3+4', CHORUS),
        last: line('A3+D4+F#4 | -'),
      },
      plays: {
        Chorus: 'chorus',
        Hush: 'verse',
        Finale: 'verse chorus chorus',
        End: 'last',
      },
      lanes: {
        volumeDb: {20: -10, 28: -8, 35: -6, 36: -12, 44: -8, 52: -7, 54: -16},
      },
    },
  ],
};
