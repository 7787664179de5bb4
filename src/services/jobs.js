import {stopAll} from '../utils/stopAll';
import {feedLiveEngine} from './feed/feedLiveEngine';
import {renewFreezes} from './freeze/renewFreezes';
import {startMidiJobs} from './Midi/jobs';
import {startMixingJobs} from './mixing/jobs';
import {startPerformanceJobs} from './performance/jobs';
import {hostPlugins} from './plugins/hostPlugins';
import {startProjectJobs} from './projects/jobs';
import {startRecordingJobs} from './recording/jobs';
import {startSamplingJobs} from './sampling/jobs';
import {startSyncJobs} from './Sync/jobs';
import {startTransportJobs} from './transport/jobs';

/** Each takes the store and gives its stop function. The feed leads, so the rest find its nodes. */
const JOBS = [
  feedLiveEngine,
  hostPlugins,
  renewFreezes,
  startTransportJobs,
  startMidiJobs,
  startSyncJobs,
  startMixingJobs,
  startRecordingJobs,
  startPerformanceJobs,
  startSamplingJobs,
  startProjectJobs,
];

/** Starts the jobs that join the store to the native modules. */
export const startJobs = store => stopAll(...JOBS.map(start => start(store)));
