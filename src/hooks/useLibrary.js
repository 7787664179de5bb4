import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {
  listKits,
  listSounds,
  onLibraryChange,
  withProjectSounds,
} from '../services/library';
import {selectFolder, selectSong} from '../stores/selector';

const selectSamples = state => selectSong(state).samples;

/**
 * The library's `kits` and `sounds`, with the sounds that only the open project has. Both are null
 * while they load, or with an `error`.
 */
const useLibrary = () => {
  const [{kits = null, sounds = null, error = null}, setListed] = useState({});
  const samples = useSelector(selectSamples);
  const folder = useSelector(selectFolder);

  useEffect(() => {
    const list = () =>
      Promise.all([listKits(), listSounds()]).then(
        lists => setListed({kits: lists[0], sounds: lists[1]}),
        failure => setListed({error: failure}),
      );
    list();
    return onLibraryChange(list);
  }, []);

  const allSounds = useMemo(
    () => sounds && withProjectSounds(sounds, samples, folder),
    [sounds, samples, folder],
  );
  return {kits, sounds: allSounds, error};
};

export default useLibrary;
