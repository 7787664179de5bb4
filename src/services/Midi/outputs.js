import {map} from 'lodash-es';
import {audibility} from '../../music/routing';
import {Component} from '../../music/song/components';
import {sourceSlotOf} from '../../music/song/queries';
import {selectOutputs} from '../../stores/selectors/midi';
import {stopAll} from '../../utils/stopAll';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {selectFed} from '../feed/feedLiveEngine';
import {silenceChannel} from './actions';
import {keepSent} from './keepSent';
import {Midi} from '.';

const enabledOutputs = state =>
  selectOutputs(state).filter(port => port.enabled);

/** Outside gear is beyond the mixer's reach, so a track that is not to be heard sends nothing. */
const connectionsOf = state => {
  const {song} = selectFed(state);
  const switchesOf = audibility(song);
  return Object.values(song.tracks)
    .filter(track => track.instrumentRef === Component.midiOut)
    .map(track => {
      const {id, bypass, midiOut} = sourceSlotOf(song, track.id);
      const port = enabledOutputs(state).find(
        ({portId}) => portId === midiOut?.portId,
      );
      const {outputOn, sendsOn} = switchesOf(track);
      return {
        node: liveEngine.nodes.slot(id),
        port: port && outputOn && sendsOn && !bypass ? port.number : 0,
        channel: midiOut?.channel ?? 0,
      };
    });
};

const describeOutputs = state => [
  [
    'setMidiClock',
    {
      ports: map(
        enabledOutputs(state).filter(port => port.sendsClock),
        'number',
      ),
    },
  ],
  ...connectionsOf(state).map(connection => ['setMidiOut', connection]),
];

const MIXER_TABLES = ['tracks', 'buses', 'slots'].map(
  table => state => selectFed(state).song[table],
);

export const playToOutputs = store =>
  stopAll(
    keepSent(store, [selectOutputs, ...MIXER_TABLES], describeOutputs),
    liveEngine.onReport('midiOut', ({port, bytes, atSeconds}) => {
      if (!Midi.capabilities.reachesEngine) {
        Midi.send(port, bytes, atSeconds);
      }
    }),
    // A new engine knows nothing of the notes that the old one started.
    AudioEngine.on('reset', () =>
      connectionsOf(store.getState())
        .filter(({port}) => port)
        .forEach(({port, channel}) => silenceChannel(port, channel)),
    ),
  );
