/** What can be loaded into a slot. Each entry has a componentId, a name and a role. */
import {partition, sortBy} from 'lodash-es';
import {matchesSearch} from '../../utils/matchesSearch';
import {DEVICES} from '../devices';
import {Component, isBuiltIn} from '../song/components';

const RECENT_COUNT = 12;

const instrument = (name, summary) => ({name, summary, role: 'instrument'});

const BUILT_IN_DEVICES = Object.entries({
  ...DEVICES,
  [Component.drum]: instrument('Drum sampler', 'A kit of up to 64 pads'),
  [Component.keys]: instrument('Key sampler', 'One sample, across the keys'),
  [Component.midiOut]: instrument('MIDI Out', 'Plays outside gear'),
}).map(([componentId, {name, role, summary}]) => ({
  componentId,
  name,
  role,
  summary,
}));

/** Undefined for a plug-in that is not installed. */
export const findDevice = (componentId, plugins) =>
  [...BUILT_IN_DEVICES, ...plugins].find(
    device => device.componentId === componentId,
  );

export const slotName = ({componentId, name}) =>
  findDevice(componentId, [])?.name ?? name ?? componentId;

/**
 * The devices of one role that hold every word of `query`, as `{plugins, builtIns}`. Given
 * `onlyIds` it keeps just those, in that order.
 */
export const searchDevices = (installed, {role, query, onlyIds}) => {
  const matches = ({name, maker, category, summary}) =>
    matchesSearch([name, maker, category, summary].join(' '), query);
  const offered = onlyIds?.flatMap(id => findDevice(id, installed) ?? []) ?? [
    ...BUILT_IN_DEVICES,
    ...sortBy(installed, ({name}) => name.toLowerCase()),
  ];
  const [builtIns, plugins] = partition(
    offered.filter(device => device.role === role && matches(device)),
    ({componentId}) => isBuiltIn(componentId),
  );
  return {plugins, builtIns};
};

export const withMostRecent = (recentIds, componentId) =>
  [...new Set([componentId, ...recentIds])].slice(0, RECENT_COUNT);
