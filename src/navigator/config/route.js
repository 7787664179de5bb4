import ArrangerScreen from '../../screens/Arranger/Arranger.screen';
import KitEditorScreen from '../../screens/KitEditor/KitEditor.screen';
import MidiSettingsScreen from '../../screens/MidiSettings/MidiSettings.screen';
import MixerScreen from '../../screens/Mixer/Mixer.screen';
import PatternEditorScreen from '../../screens/PatternEditor/PatternEditor.screen';
import PerformanceScreen from '../../screens/Performance/Performance.screen';
import PlayScreen from '../../screens/Play/Play.screen';
import ProjectBrowserScreen from '../../screens/ProjectBrowser/ProjectBrowser.screen';
import SampleRecorderScreen from '../../screens/SampleRecorder/SampleRecorder.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';
import SyncExportScreen from '../../screens/SyncExport/SyncExport.screen';
import TrackSettingsScreen from '../../screens/TrackSettings/TrackSettings.screen';
import {Route} from './routeName';

const ALWAYS = [
  {name: Route.settings, component: SettingsScreen},
  {name: Route.midiSettings, component: MidiSettingsScreen},
];

/** In both lists the first route is where the stack starts. */
export const ROUTES_WITHOUT_SONG = [
  {name: Route.projectBrowser, component: ProjectBrowserScreen},
  ...ALWAYS,
];

export const ROUTES_WITH_SONG = [
  {name: Route.arranger, component: ArrangerScreen},
  {name: Route.patternEditor, component: PatternEditorScreen},
  {name: Route.play, component: PlayScreen},
  {name: Route.kitEditor, component: KitEditorScreen},
  {name: Route.mixer, component: MixerScreen},
  {name: Route.performance, component: PerformanceScreen},
  {name: Route.trackSettings, component: TrackSettingsScreen},
  {name: Route.sampleRecorder, component: SampleRecorderScreen},
  {name: Route.syncExport, component: SyncExportScreen},
  ...ALWAYS,
];
