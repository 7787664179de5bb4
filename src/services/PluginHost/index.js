import native from '@native/PluginHost';
import {defineModule} from '../defineModule';

/**
 * The platform's third-party plug-ins: Audio Units, or Web Audio Modules. A unit is one loaded copy,
 * under a number of the caller's choice. Its sound, notes and parameter values pass through the
 * core, never through here. Every call gives a promise.
 */
export const PluginHost = defineModule('PluginHost', native, {
  calls: [
    // () => [{componentId, name, maker, role: 'instrument' | 'effect', category, iconUri}]
    'listPlugins',
    // ({unit, componentId, stateBlob, session}). `session` is an offline engine; without one the
    // unit is for the live engine.
    'loadPlugin',
    // (unit) => {params, presets, latencyFrames, sampleRateHz, inputChannels, outputChannels,
    // supportsMpe, hasInterface}. Presets are names. Each of `params` is a spec, with the value
    // that it has now as `stateValue`.
    'describe',
    // (unit) => its whole state, in base64.
    'readState',
    // (unit, stateBlob)
    'writeState',
    // (unit, index)
    'choosePreset',
    // (unit)
    'unloadPlugin',
  ],
  events: [
    // Plug-ins may have been installed or removed.
    'installedChanged',
    // {unit}: its latency or its list of parameters is different.
    'changed',
    // {unit}: all its parameters took new values at once.
    'presetLoaded',
    // {unit, moves: [{index, value}]}: made in its own interface.
    'paramsMoved',
    // {unit}
    'crashed',
    // {unit}: the audio thread has been inside it for seconds.
    'hung',
  ],
});
