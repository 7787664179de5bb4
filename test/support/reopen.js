import {isEmpty, omitBy} from 'lodash-es';
import {readDocument} from '../../src/formats/project/read';
import {createDocumentWriter} from '../../src/formats/project/write';
import {settle} from '../../src/music/song/settle';
import {atOnce} from '../../src/utils/inSteps';

export const documentText = song => [...createDocumentWriter()(song)].join('');

export const songInText = text => atOnce(readDocument(text));

/** A song without the differences that no document holds: empty lists, and zero's sign. */
const asStored = song =>
  JSON.parse(
    JSON.stringify({
      ...song,
      notes: omitBy(song.notes, isEmpty),
      clips: omitBy(song.clips, isEmpty),
      lanes: omitBy(song.lanes, isEmpty),
      slots: omitBy(song.slots, isEmpty),
    }),
  );

/** Fails unless the song, once saved, passes the checks of opening and comes back the same. */
export const expectToReopen = song =>
  expect(asStored(songInText(documentText(song)))).toEqual(
    asStored(settle(song)),
  );
