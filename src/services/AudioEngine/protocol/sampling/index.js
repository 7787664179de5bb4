import input from './input';
import loader from './loader';
import sampler from './sampler';
import streaming from './streaming';

/** Areas by name. Each becomes the header messages/<name>.h. */
export default {input, loader, sampler, streaming};
