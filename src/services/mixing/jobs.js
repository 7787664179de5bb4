import {followLevels} from './stripLevels';

export const startMixingJobs = followLevels;
