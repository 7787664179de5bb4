import {stopAll} from '../../utils/stopAll';

export const startMixingJobs = () => stopAll();
