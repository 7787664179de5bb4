export const Route = {
  projectBrowser: 'ProjectBrowser',
  arranger: 'Arranger',
  patternEditor: 'PatternEditor',
  play: 'Play',
  kitEditor: 'KitEditor',
  mixer: 'Mixer',
  performance: 'Performance',
  trackSettings: 'TrackSettings',
  sampleRecorder: 'SampleRecorder',
  syncExport: 'SyncExport',
  midiSettings: 'MidiSettings',
  settings: 'Settings',
};
