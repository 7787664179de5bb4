import speaker from '../../../test/standIns/AudioEngine';
import {setHost, setSession} from '../../../test/standIns/Sync';
import {openLiveRig} from '../../../test/support/liveRig';
import {buildSong} from '../../../test/support/songs';
import {settingsChanged} from '../../stores/slices/settings';
import {decodeBatch} from '../AudioEngine/wire';
import {startTransportJobs} from '../transport/jobs';
import {startSyncJobs} from './jobs';
import {describeHost, describePeers} from './status';

const withSyncOn = store => {
  store.dispatch(settingsChanged({syncEnabled: true}));
  return startSyncJobs(store);
};

const launch = () => {
  const rig = openLiveRig(buildSong({tempo: 120}), {
    jobs: [startTransportJobs, withSyncOn],
  });
  const sync = () => rig.store.getState().sync;
  return {
    ...rig,
    sync,
    peers: isOffline => describePeers({...sync(), enabled: true, isOffline}),
  };
};

test('a launch into a session shows its tempo, offers it none, and stores none', () => {
  const send = jest.spyOn(speaker, 'send');
  setSession({peerCount: 1, tempo: 97});
  const rig = launch();
  rig.render(4800);

  expect(rig.peers().summary).toBe('1 peer · 97 BPM');
  expect(rig.song().project.tempo).toBe(120);
  const names = send.mock.calls
    .flatMap(([bytes]) => decodeBatch(bytes))
    .map(([name]) => name);
  expect(names).toContain('seek');
  expect(names).not.toContain('proposeTempo');
});

test('with no peers it says so, and names a missing network', () => {
  const rig = launch();
  setSession({peerCount: 0, tempo: 97});
  expect(rig.peers()).toEqual({summary: 'Sync: no peers', advice: null});
  expect(rig.peers(true)).toEqual({
    summary: 'Sync: no peers',
    advice: expect.stringMatching(/no network/),
  });
});

test('the routing status names the host', () => {
  const rig = launch();
  expect(describeHost(rig.sync().host)).toBe('Not connected');
  setHost({name: 'AUM'});
  expect(describeHost(rig.sync().host)).toBe('Connected to AUM');
});
