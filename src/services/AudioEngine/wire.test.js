import fc from 'fast-check';
import {mapValues} from 'lodash-es';
import {openLiveRig} from '../../../test/support/liveRig';
import {newSong} from '../../music/song/newSong';
import {PROTOCOL} from './protocol';
import {decodeBatch, encodeBatch, messageId} from './wire';
import {liveEngine} from '.';

const AREAS = Object.values(PROTOCOL);
const MESSAGES = AREAS.flatMap(area => Object.entries(area.messages));

const VALUES = {
  bool: fc.boolean(),
  u32: fc.nat(),
  i32: fc.integer(),
  f32: fc.float({noNaN: true}),
  f64: fc.double({noNaN: true}),
  'u8[]': fc.uint8Array(),
  'u32[]': fc.uint32Array(),
  'i32[]': fc.int32Array(),
  'f32[]': fc.float32Array({noNaN: true}),
  'f64[]': fc.float64Array({noNaN: true}),
  ...mapValues(Object.assign({}, ...AREAS.map(area => area.enums)), names =>
    fc.constantFrom(...names),
  ),
};

test('no two messages share an id', () => {
  expect(new Set(MESSAGES.map(([name]) => messageId(name))).size).toBe(
    MESSAGES.length,
  );
});

test('any batch comes back from its bytes as it was', () => {
  const message = fc.oneof(
    ...MESSAGES.map(([name, fields]) =>
      fc.tuple(
        fc.constant(name),
        fc.record(mapValues(fields, type => VALUES[type])),
      ),
    ),
  );
  fc.assert(
    fc.property(fc.array(message), batch => {
      expect(decodeBatch(encodeBatch(batch))).toEqual(batch);
    }),
    {seed: 7},
  );
});

test('a message with a field missing is refused by name', () => {
  expect(() => encodeBatch([['setParam', {node: 1, index: 0}]])).toThrow(
    'The message setParam cannot carry undefined as its value',
  );
});

test('the core reads what JavaScript writes, and answers in kind', () => {
  const {render} = openLiveRig(newSong({id: 'p', name: 'Test'}));
  const onMeters = jest.fn();
  const stop = liveEngine.onReport('meters', onMeters);
  render(1600);
  stop();
  const [[{strips}]] = onMeters.mock.calls;
  expect([...strips].map(node => liveEngine.nodes.owner(node).stripId)).toEqual(
    ['return-delay', 'return-reverb', 'master'],
  );
});
