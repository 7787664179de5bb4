import {stopAll} from '../../utils/stopAll';

export const startProjectJobs = () => stopAll();
