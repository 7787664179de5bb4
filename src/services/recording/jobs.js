import {stopAll} from '../../utils/stopAll';

export const startRecordingJobs = () => stopAll();
