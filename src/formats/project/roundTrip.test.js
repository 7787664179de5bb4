import {expectToReopen} from '../../../test/support/reopen';
import {largeSong} from '../../../test/support/songs';

test('a song comes back from its document as it was', () => {
  expectToReopen(largeSong({scale: 0.1}));
});
