import {stopAll} from '../../utils/stopAll';

export const startTransportJobs = () => stopAll();
