import {groupBy, keyBy} from 'lodash-es';
import {EFFECT_SLOTS} from '../limits';
import {Component} from './components';
import {
  DELAY_RETURN_ID,
  MASTER_ID,
  REVERB_RETURN_ID,
  SOURCE_POSITION,
  makeBus,
  makeProject,
  makeSlot,
} from './records';

const FIXED_BUSES = [
  {id: DELAY_RETURN_ID, type: 'return', name: 'Delay', color: '#6FB7FF'},
  {
    id: REVERB_RETURN_ID,
    type: 'return',
    name: 'Reverb',
    color: '#A99BFF',
    order: 1,
  },
  {id: MASTER_ID, type: 'master', name: 'Master', color: '#FDF5E6'},
].map(makeBus);

const RETURN_SLOTS = [
  [DELAY_RETURN_ID, Component.delay],
  [REVERB_RETURN_ID, Component.reverb],
].map(([trackId, componentId]) =>
  makeSlot({
    id: `${trackId}-effect`,
    trackId,
    componentId,
    position: SOURCE_POSITION,
    params: {mix: 1},
  }),
);

/**
 * A song as it is held in memory, with no tracks and no processing. Songs are never changed in
 * place: an edit shares every part that it leaves alone, so `!==` finds what changed.
 */
export const bareSong = projectFields => ({
  project: makeProject(projectFields),
  // By id.
  tracks: {},
  buses: keyBy(FIXED_BUSES, 'id'),
  patterns: {},
  kits: {},
  samples: {},
  audioFiles: {},
  /** Lists by pattern id, each in order of startTick. */
  notes: {},
  /** Lists by track id, each in order of startBar. */
  clips: {},
  /** Lists by track or bus id. */
  lanes: {},
  /** Lists by track or bus id, each in order of position. */
  slots: groupBy(RETURN_SLOTS, 'trackId'),
  midiMappings: [],
});

/** What "New" makes: a bare song with a limiter in the master's last slot. */
export const newSong = projectFields => {
  const song = bareSong(projectFields);
  const limiter = makeSlot({
    id: `${MASTER_ID}-limiter`,
    trackId: MASTER_ID,
    componentId: Component.limiter,
    position: EFFECT_SLOTS - 1,
  });
  return {...song, slots: {...song.slots, [MASTER_ID]: [limiter]}};
};
