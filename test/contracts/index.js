/** What every implementation of the six native modules must do. A case gets them all, by name. */
import {createConnection} from '../../src/services/AudioEngine/connection';
import {createFeed} from '../../src/services/feed';
import {buildSong} from '../support/songs';
import {FILES_CONTRACT, fails} from './files';

const kindsOf = record =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, typeof value]),
  );

export const CONTRACT = [
  ...FILES_CONTRACT.map(({title, run, expected}) => ({
    title: `Files ${title}`,
    run: ({Files}) => run(Files),
    expected,
  })),
  {
    title: 'AudioEngine renders offline, with a note on its own frame',
    run: async ({AudioEngine}) => {
      const session = await AudioEngine.openOffline({
        sampleRateHz: 48000,
        maxFrames: 48000,
        hostsPlugins: false,
      });
      const engine = createConnection(session);
      const samples = [];
      engine.onReport('captured', piece => samples.push(...piece.samples));
      const song = buildSong({tracks: [{notes: [{startTick: 100}]}]});
      createFeed(engine)({song, folder: 'projects/a', pluginParams: {}});
      engine.send('beginCapture', {
        strips: [engine.nodes.strip('master')],
        songFrames: 5000,
        maxTailFrames: 0,
      });
      engine.send('play', {untilTick: 200});
      (await session.advance(64)).forEach(engine.deliver);
      await session.close();
      return [samples.length / 2, samples.findIndex(Boolean) >> 1];
    },
    expected: [5000, 2500],
  },
  {
    title:
      'PluginHost lists nothing on a bare system, and refuses a unit that is not loaded',
    run: async ({PluginHost}) => [
      await PluginHost.listPlugins(),
      await fails(PluginHost.readState(99)),
      kindsOf(PluginHost.capabilities),
    ],
    expected: [[], true, {formatName: 'string', howToInstall: 'string'}],
  },
  {
    title: 'Midi opens without asking, and says what it can do',
    run: async ({Midi}) => [
      ['granted', 'denied', 'prompt', 'unsupported'].includes(
        await Midi.open({mayAsk: false}),
      ),
      kindsOf(Midi.capabilities),
    ],
    expected: [
      true,
      {
        pairsBluetooth: 'boolean',
        hostsNetworkSession: 'boolean',
        reachesEngine: 'boolean',
      },
    ],
  },
  {
    title:
      'Recorder may be stopped while it is off, and says how it is allowed',
    run: async ({Recorder}) => [
      await fails(Recorder.stopInput()),
      kindsOf(Recorder.capabilities),
    ],
    expected: [false, {opensSettings: 'boolean', howToAllow: 'string'}],
  },
  {
    title:
      'Sync starts with no host, and gives a reason for whatever it cannot do',
    run: async ({Sync}) => [
      await Sync.readHost(),
      ['whyNoSync', 'whyNoRouting'].map(
        key =>
          Sync.capabilities[key] === null || Sync.capabilities[key].length > 0,
      ),
    ],
    expected: [null, [true, true]],
  },
];
