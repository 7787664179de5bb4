import {stopAll} from '../../utils/stopAll';

export const startPerformanceJobs = () => stopAll();
