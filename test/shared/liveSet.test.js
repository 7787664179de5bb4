import fs from 'node:fs';
import {uniq} from 'lodash-es';
import {exported} from '../support/exportRig';
import {fullSong} from '../support/fullSong';
import {childrenOf, readSet} from '../support/liveSets';
import {storeInTempFolder} from '../support/storage';

storeInTempFolder();

const FOLDER = '../shared/formats/live';

/** For each path in a set, the ways that its element is made: its attributes, and its children in order. */
const collectShapes = (element, shapes = new Map(), above = '') => {
  const path = `${above}/${element.tagName}`;
  const children = childrenOf(element);
  const isList = children.every(
    child => child.hasAttribute('Id') || child.tagName.endsWith('NoteEvent'),
  );
  const shape = [
    ...Array.from(element.attributes, ({name}) => `@${name}`),
    ...(isList ? [] : uniq(children.map(({tagName}) => tagName))),
  ].join(' ');
  shapes.set(path, (shapes.get(path) ?? new Set()).add(shape));
  children.forEach(child => collectShapes(child, shapes, path));
  return shapes;
};

/** Envelopes are alike on every kind of track, but no real set here automates an audio track. */
const asSeen = path =>
  path.replace(
    '/AudioTrack/AutomationEnvelopes',
    '/MidiTrack/AutomationEnvelopes',
  );

test('every element of an exported set stands where, and is made as, it is in a real set', async () => {
  const real = new Map();
  for (const name of fs.readdirSync(FOLDER)) {
    collectShapes(readSet(`${FOLDER}/${name}`), real);
  }
  const {disk} = await exported(fullSong(), 'live');
  const ours = [...collectShapes(readSet(`${disk}/．．.als`))];
  const unknown = ours.flatMap(([path, shapes]) =>
    [...shapes]
      .filter(shape => !real.get(asSeen(path))?.has(shape))
      .map(shape => `${path}: ${shape}`),
  );
  expect(ours.length).toBeGreaterThan(1000);
  expect(unknown).toEqual([]);
});
