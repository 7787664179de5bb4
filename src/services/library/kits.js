/** A kit of the library is `{id, name, about, isFactory, pads}`, whose pads name library sounds. */
import {compact, keyBy, uniq} from 'lodash-es';
import {FACTORY_KITS, FACTORY_SOUNDS} from '../../music/kits/factory';
import {generalMidiPads} from '../../music/kits/generalMidi';
import {Refusal} from '../../music/Refusal';
import {typedName, unusedName} from '../../music/song/naming';
import {makeKit} from '../../music/song/records';
import {newId} from '../../utils/newId';
import {createShelf} from './shelf';
import {addSound, bringSound, listSounds} from './sounds';

const shelf = createShelf('library/kits');

const soundIdsOf = pads => uniq(compact(pads.map(pad => pad.sampleId)));

const withSoundIds = (pads, idFor) =>
  pads.map(pad => ({...pad, sampleId: idFor(pad.sampleId) ?? null}));

/** The factory's kits, then the user's. */
export const listKits = async () => [
  ...FACTORY_KITS,
  ...(await shelf.list()).map(kit => ({
    ...kit,
    about: 'Saved on this device',
    isFactory: false,
  })),
];

const bringPads = async ({name, pads, isFactory}, folder) => {
  const sounds = keyBy(isFactory ? FACTORY_SOUNDS : await listSounds(), 'id');
  const known = withSoundIds(pads, id => sounds[id]?.id);
  return {
    kit: makeKit({id: newId(), name, pads: known}),
    samples: await Promise.all(
      soundIdsOf(known).map(id => bringSound(sounds[id], folder)),
    ),
  };
};

/** Copies a kit's sounds into a project's folder, and gives `{kit, samples}` for its song. */
export const bringKit = async (kitId, folder) => {
  const isWanted = ({id}) => id === kitId;
  const kit =
    FACTORY_KITS.find(isWanted) ?? (await shelf.list()).find(isWanted);
  if (!kit) {
    throw new Refusal('That kit is no longer in the library.');
  }
  return bringPads(kit, folder);
};

/** As `bringKit`, with the nearest factory sound for each General MIDI drum note. */
export const bringDrums = (notes, folder) =>
  bringPads(
    {name: 'General MIDI Kit', pads: generalMidiPads(notes), isFactory: true},
    folder,
  );

/**
 * Puts a song's kit in the library, with any of its sounds that the library lacks. Gives its `name`
 * there, and the library's `soundIds` by sample id.
 */
export const addKit = async ({song, folder, pads, name}) => {
  const kitName = unusedName(typedName(name), await listKits());
  const sounds = keyBy(await listSounds(), 'id');
  const soundIds = {};
  for (const sample of soundIdsOf(pads).map(id => song.samples[id])) {
    const sound =
      sounds[sample.libraryId] ??
      (await addSound(`${folder}/${sample.fileUri}`, sample.name));
    soundIds[sample.id] = sound.id;
  }
  const kit = {
    id: newId(),
    name: kitName,
    pads: withSoundIds(pads, id => soundIds[id]),
  };
  await shelf.put(kit);
  return {name: kitName, soundIds};
};

export const removeKit = shelf.remove;

/** The saved kits that have a sound on a pad. */
export const kitsUsing = async soundId =>
  (await shelf.list()).filter(kit => soundIdsOf(kit.pads).includes(soundId));

export const clearSoundFromKits = async soundId => {
  for (const kit of await kitsUsing(soundId)) {
    await shelf.put({
      ...kit,
      pads: withSoundIds(kit.pads, id => (id === soundId ? null : id)),
    });
  }
};
