import {range} from 'lodash-es';
import {mapInSteps} from '../utils/inSteps';
import {paced} from './paced';

const doubling = () => mapInSteps(range(5000), value => value * 2);

beforeEach(() => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 20));
});
afterEach(() => jest.restoreAllMocks());

test('paced work lets other work in before it ends', async () => {
  const other = jest.fn();
  setTimeout(other, 0);
  expect(await paced(doubling())).toEqual(range(0, 10000, 2));
  expect(other).toHaveBeenCalled();
});

test('and can be cancelled on the way', async () => {
  const controller = new AbortController();
  const work = paced(doubling(), controller.signal);
  controller.abort();
  await expect(work).rejects.toThrow('Cancelled');
});
