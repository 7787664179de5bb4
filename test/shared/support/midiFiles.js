import fs from 'node:fs';
import path from 'node:path';

const FOLDER = path.resolve('../shared/formats/midi');

export const MIDI_FILES = Object.entries(
  JSON.parse(fs.readFileSync(`${FOLDER}/expected.json`)),
).map(([name, expected]) => ({
  name,
  path: `${FOLDER}/${name}`,
  verdict: expected.verdict,
  figures: {
    notes: expected.notes,
    tempo: expected.firstTempoBpm,
    meter: expected.timeSignature,
    // In format 0 each channel counts as a track, and the figures do not count channels.
    ...(expected.format !== 0 && {tracks: expected.tracksWithNotes}),
  },
}));

export const figuresOf = ({project, tracks, notes}) => ({
  notes: notes.length,
  tempo: Math.round(project.tempo * 100) / 100,
  meter: [project.timeSigNum, project.timeSigDen],
  tracks: tracks.length,
});
