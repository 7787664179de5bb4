import {Component} from '../song/components';
import {searchDevices, withMostRecent} from './deviceCatalogue';

const INSTALLED = [
  {
    componentId: 'b',
    name: 'Tape Écho',
    maker: 'North',
    category: 'Delay',
    role: 'effect',
  },
  {componentId: 'a', name: 'grain', maker: 'South', role: 'effect'},
  {componentId: 'c', name: 'Tines', maker: 'North', role: 'instrument'},
];

const namesFound = search => {
  const {plugins, builtIns} = searchDevices(INSTALLED, {
    role: 'effect',
    query: '',
    ...search,
  });
  return [...plugins, ...builtIns].map(({name}) => name);
};

test('a slot is offered devices of its own role, with plug-ins first and by name', () => {
  expect(namesFound().slice(0, 3)).toEqual(['grain', 'Tape Écho', 'EQ']);
  expect(namesFound({role: 'instrument'}).slice(0, 2)).toEqual([
    'Tines',
    'Glaze',
  ]);
});

test('a search reads names, makers and kinds, whatever their case and accents', () => {
  expect(namesFound({query: 'north ECHO'})).toEqual(['Tape Écho']);
  expect(namesFound({query: 'delay'})).toEqual(['Tape Écho', 'Delay']);
});

test('recent devices come latest first, once each, and only while installed', () => {
  const onlyIds = ['a', 'gone', Component.eq, 'c', 'a'].reduce(
    withMostRecent,
    [],
  );
  expect(onlyIds).toEqual(['a', 'c', Component.eq, 'gone']);
  expect(namesFound({onlyIds})).toEqual(['grain', 'EQ']);
});
