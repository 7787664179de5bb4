import {buildSong} from '../../../test/support/songs';
import {storeInTempFolder} from '../../../test/support/storage';
import {withProjectFields} from '../../music/song/change';
import {finishImports} from './prepare';

storeInTempFolder();

test('an edit made while a long import is laid in is kept', async () => {
  let song = buildSong();
  const edited = withProjectFields(song, {tempo: 90});
  const addTo = async start => {
    song = edited;
    const named = withProjectFields(start, {name: 'Imported'});
    return {song: named, added: 'a name', leftOut: []};
  };
  await finishImports([{name: 'a.mid', addTo}], {
    staging: 'temp/staging',
    getSong: () => song,
    commit: filled => (song = filled),
  });
  expect(song.project).toMatchObject({name: 'Imported', tempo: 90});
});
