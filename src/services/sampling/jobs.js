import {stopAll} from '../../utils/stopAll';

export const startSamplingJobs = () => stopAll();
