import {Component} from '../../song/components';
import {EFFECT_PRESETS} from './effects';
import {GLAZE_PRESETS} from './glaze';

const PRESETS = {[Component.glaze]: GLAZE_PRESETS, ...EFFECT_PRESETS};

/**
 * A device's factory presets, as `{name, params}`; Glaze's also have a `category`. `params` takes
 * the place of a slot's own, so what it leaves out is at its default.
 */
export const presetsOf = componentId => PRESETS[componentId] ?? [];
