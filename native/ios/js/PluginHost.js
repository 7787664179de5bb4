import {on, requestJson, requestValue} from './bridge';

export default {
  capabilities: {
    formatName: 'Audio Units',
    howToInstall:
      'Search the App Store for “AUv3”. Instruments and effects that you install appear here.',
  },
  connect: emit => {
    on('PluginHost.installedChanged', () => emit('installedChanged'));
    on('PluginHost.changed', unit => emit('changed', {unit}));
    on('PluginHost.presetLoaded', unit => emit('presetLoaded', {unit}));
    on('PluginHost.crashed', unit => emit('crashed', {unit}));
    on('PluginHost.hung', unit => emit('hung', {unit}));
    on('PluginHost.paramsMoved', (unit, moves) =>
      emit('paramsMoved', {unit, moves: JSON.parse(moves)}),
    );
  },

  listPlugins: () => requestJson('PluginHost.listPlugins'),
  loadPlugin: ({unit, componentId, stateBlob, session}) =>
    requestValue(
      'PluginHost.loadPlugin',
      unit,
      componentId,
      stateBlob,
      session?.sampleRateHz ?? 0,
    ),
  describe: unit => requestJson('PluginHost.describe', unit),
  readState: unit => requestValue('PluginHost.readState', unit),
  writeState: (unit, stateBlob) =>
    requestValue('PluginHost.writeState', unit, stateBlob),
  choosePreset: (unit, index) =>
    requestValue('PluginHost.choosePreset', unit, index),
  unloadPlugin: unit => requestValue('PluginHost.unloadPlugin', unit),
};
