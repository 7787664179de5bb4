import {map} from 'lodash-es';
import {CHANNELS, SELECTED_TRACK, routeOf} from '../../music/midi/routes';
import {selectSettings, selectSong} from '../../stores/selector';
import {selectInputs} from '../../stores/selectors/midi';
import {stopAll} from '../../utils/stopAll';
import {liveEngine} from '../AudioEngine';
import {currentStripOf} from '../livePlay/reports';
import {keepSent} from './keepSent';
import {Midi} from '.';

const selectTracksById = state => selectSong(state)?.tracks;
const selectMpe = state => selectSettings(state).mpeEnabled;

const describeInputs = state => {
  const ports = selectInputs(state).filter(port => port.enabled);
  const tracks = selectTracksById(state) ?? {};
  const routes = ports.flatMap(port =>
    CHANNELS.map(channel => routeOf(port.routes, channel, tracks)),
  );
  const stripOf = route =>
    route === SELECTED_TRACK
      ? currentStripOf(state)
      : liveEngine.nodes.strip(route);
  const inputs = {
    ports: map(ports, 'number'),
    strips: routes.map(stripOf),
    chosen: routes.map(route => route !== SELECTED_TRACK),
    mpe: selectMpe(state),
  };
  return [['setMidiInputs', inputs]];
};

export const playFromInputs = store =>
  stopAll(
    keepSent(
      store,
      [selectInputs, selectTracksById, currentStripOf, selectMpe],
      describeInputs,
    ),
    Midi.on('message', message => liveEngine.send('midiIn', message)),
  );
