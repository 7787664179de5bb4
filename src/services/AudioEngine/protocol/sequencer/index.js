import live from './live';
import score from './score';
import transport from './transport';

/** Areas by name. Each becomes the header messages/<name>.h. */
export default {transport, score, live};
