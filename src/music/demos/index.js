import {NIGHT_FIRING} from './nightFiring';
import {SEVEN_EMBERS} from './sevenEmbers';
import {SLOW_COOLING} from './slowCooling';

export const DEMO_SONGS = [NIGHT_FIRING, SLOW_COOLING, SEVEN_EMBERS];
