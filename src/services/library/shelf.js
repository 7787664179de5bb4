import EventEmitter from 'eventemitter3';
import {sortBy} from 'lodash-es';
import {listen} from '../../utils/listen';
import {Files} from '../Files';

const emitter = new EventEmitter();

export const onLibraryChange = listener => listen(emitter, 'change', listener);

/** A folder of the user's own records. Each has its own file, so a damaged one loses no other. */
export const createShelf = folder => {
  const pathOf = id => `${folder}/${id}.json`;
  const read = async name =>
    JSON.parse(await Files.readText(`${folder}/${name}`));
  return {
    list: async () => {
      const names = (await Files.list(folder)).filter(name =>
        name.endsWith('.json'),
      );
      const results = await Promise.allSettled(names.map(read));
      return sortBy(
        results.map(({value}) => value).filter(record => record?.name),
        ({name}) => name.toLowerCase(),
      );
    },
    put: async record => {
      await Files.write(pathOf(record.id), JSON.stringify(record));
      emitter.emit('change');
    },
    remove: async id => {
      await Files.remove(pathOf(id));
      emitter.emit('change');
    },
  };
};
