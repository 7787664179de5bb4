import AudioEngine from '../standIns/AudioEngine';
import Files from '../standIns/Files';
import Midi from '../standIns/Midi';
import PluginHost from '../standIns/PluginHost';
import Recorder from '../standIns/Recorder';
import Sync from '../standIns/Sync';
import {storeInTempFolder} from '../support/storage';
import {CONTRACT} from '.';

storeInTempFolder();

test.each(CONTRACT)('$title', async ({run, expected}) =>
  expect(
    await run({AudioEngine, Files, Midi, PluginHost, Recorder, Sync}),
  ).toEqual(expected),
);
