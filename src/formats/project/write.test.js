import {documentText} from '../../../test/support/reopen';
import {largeSong} from '../../../test/support/songs';
import {withEntry} from '../../music/song/change';
import {changeBetween, sizeOfChange} from './changes';
import {createDocumentWriter} from './write';

const song = largeSong({scale: 0.2});
const [first, ...others] = song.notes['t0-p0'];
const edited = withEntry(song, 'notes', 't0-p0', [
  {...first, pitch: 1},
  ...others,
]);

test('a second save turns only the changed pattern into text', () => {
  const piecesOf = createDocumentWriter();
  expect([...piecesOf(song)].length).toBeGreaterThan(4);
  const stringify = jest.spyOn(JSON, 'stringify');
  const text = [...piecesOf(edited)].join('');
  const notes = stringify.mock.calls.filter(([record]) => 'pitch' in record);
  stringify.mockRestore();
  expect(notes).toHaveLength(others.length + 1);
  expect(text).toBe(documentText(edited));
});

test('the change of one note among thousands holds that note alone', () => {
  const change = changeBetween(song, edited);
  expect(sizeOfChange(change)).toBe(2);
  expect(JSON.stringify(change).length).toBeLessThan(300);
});
