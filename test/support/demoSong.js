import {newSong} from '../../src/music/song/newSong';
import {settle} from '../../src/music/song/settle';
import {bringDemo} from '../../src/services/demos';
import {buildSong} from './songs';

/** A demo song, with its sounds in the folder that the rigs open. */
export const demoSong = async demoId =>
  settle(
    await bringDemo(demoId, {
      song: newSong(buildSong().project),
      folder: 'project',
    }),
  );
