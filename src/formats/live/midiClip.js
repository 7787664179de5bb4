import {groupBy} from 'lodash-es';
import {isExpressive} from '../../music/notes/noteFields';
import {BEND_CENTRE, Cc, MPE_BEND_SEMIS} from '../midi/constants';
import {clipBasics} from './clipBasics';
import {NO_SCALE, beats, grid} from './common';
import {listed} from './xml';

const EXPRESSION = [
  {key: 'pressure', CC: -1, scale: 127},
  {key: 'bend', CC: -2, scale: BEND_CENTRE / MPE_BEND_SEMIS},
  {key: 'slide', CC: Cc.slide, scale: 127},
];

const STRAIGHT_LINE = {
  CurveControl1X: 0.5,
  CurveControl1Y: 0.5,
  CurveControl2X: 0.5,
  CurveControl2Y: 0.5,
};

const expressionLists = ({mpe, NoteId}) =>
  EXPRESSION.filter(({key}) => mpe && isExpressive(key, mpe[key])).map(
    ({key, CC, scale}) => ({
      $: {NoteId, CC},
      Events: {
        PerNoteEvent: mpe[key].map((value, at) => ({
          $: {
            TimeOffset: beats(mpe.ticks[at]),
            Value: value * scale,
            ...STRAIGHT_LINE,
          },
        })),
      },
    }),
  );

/** In Live a key holds one note at a time. */
const oneAtATime = notes =>
  notes.flatMap((note, index) => {
    const room = (notes[index + 1]?.startTick ?? Infinity) - note.startTick;
    const durationTicks = Math.min(note.durationTicks, room);
    return room > 0 ? {...note, durationTicks} : [];
  });

const noteEvent = note => ({
  $: {
    Time: beats(note.startTick),
    Duration: beats(note.durationTicks),
    Velocity: note.velocity,
    VelocityDeviation: 0,
    OffVelocity: 64,
    Probability: note.chance,
    IsEnabled: true,
    NoteId: note.NoteId,
  },
});

export const midiClip = (clip, place) => {
  const numbered = clip.notes.map((note, at) => ({...note, NoteId: at + 1}));
  const keys = Object.values(groupBy(numbered, 'pitch')).map(oneAtATime);
  return {
    ...clipBasics({...clip, isWarped: true}, place),
    Notes: {
      KeyTracks: {
        KeyTrack: listed(
          keys.map(notes => ({
            Notes: {MidiNoteEvent: notes.map(noteEvent)},
            MidiKey: notes[0].pitch,
          })),
        ),
      },
      PerNoteEventStore: {
        EventLists: {
          PerNoteEventList: listed(keys.flat().flatMap(expressionLists)),
        },
      },
      NoteIdGenerator: {NextId: numbered.length + 1},
    },
    BankSelectCoarse: -1,
    BankSelectFine: -1,
    ProgramChange: -1,
    NoteEditorFoldInZoom: -1,
    NoteEditorFoldInScroll: 0,
    NoteEditorFoldOutZoom: -1,
    NoteEditorFoldOutScroll: 0,
    NoteEditorFoldScaleZoom: -1,
    NoteEditorFoldScaleScroll: 0,
    ScaleInformation: NO_SCALE,
    IsInKey: false,
    NoteSpellingPreference: 3,
    PreferFlatRootNote: false,
    ExpressionGrid: grid(false),
  };
};
