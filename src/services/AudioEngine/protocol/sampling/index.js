import loader from './loader';
import sampler from './sampler';

/** Areas by name. Each becomes the header messages/<name>.h. */
export default {loader, sampler};
