import {makeAudioFile} from '../../music/audio/audioTracks';
import {MAX_AUDIO_FILE_SECONDS} from '../../music/limits';
import {audioClipsAdded} from '../../stores/edits/clips';
import {selectFolder} from '../../stores/selector';
import {newId} from '../../utils/newId';
import {Files} from '../Files';
import {nameFromFile} from '../importing/pickedFile';
import {readAudioInto} from '../importing/readAudio';
import {forEachPickedFile} from '../sampling/pickAudio';

/** Lets the user pick audio files, and lays them end to end on a track from `startTick`. */
export const importClips = place => async (dispatch, getState) => {
  const folder = selectFolder(getState());
  const pathOf = id => `${folder}/${id}.wav`;
  const sounds = await forEachPickedFile(async ({path, name}, task) => {
    const id = newId();
    const audio = await readAudioInto(path, pathOf(id), {
      ...task,
      maxSeconds: MAX_AUDIO_FILE_SECONDS,
    });
    return {
      name: nameFromFile(name),
      file: makeAudioFile({id, sourceName: name}, audio),
    };
  });
  const isStillOpen = selectFolder(getState()) === folder;
  if (!(isStillOpen && dispatch(audioClipsAdded({...place, sounds})))) {
    await Promise.allSettled(
      sounds.map(({file}) => Files.remove(pathOf(file.id))),
    );
  }
};
