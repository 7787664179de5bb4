import AudioEngine from '../../native/web/AudioEngine';
import Files from '../../native/web/Files';
import Midi from '../../native/web/Midi';
import PluginHost from '../../native/web/PluginHost';
import Recorder from '../../native/web/Recorder';
import Sync from '../../native/web/Sync';
import {CONTRACT} from '.';

window.runCase = index =>
  CONTRACT[index].run({AudioEngine, Files, Midi, PluginHost, Recorder, Sync});
