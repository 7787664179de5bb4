import {makeAudioFile, withAudioTrack} from '../../music/audio/audioTracks';
import {formatDuration} from '../../music/audio/formatDuration';
import {MAX_AUDIO_FILE_SECONDS} from '../../music/limits';
import {newId} from '../../utils/newId';
import {nameFromFile} from './pickedFile';
import {isAudio, readAudioInto} from './readAudio';

const prepare = async ({path, name}, {folder, signal, onProgress}) => {
  const id = newId();
  const audio = await readAudioInto(path, `${folder}/${id}.wav`, {
    maxSeconds: MAX_AUDIO_FILE_SECONDS,
    signal,
    onProgress,
  });
  const audioFile = makeAudioFile({id, sourceName: name}, audio);
  return song => ({
    song: withAudioTrack(song, {
      trackId: newId(),
      name: nameFromFile(name),
      audioFile,
    }),
    added: `an audio track of ${formatDuration(audioFile.durationMs / 1000)}`,
    leftOut: [],
  });
};

export const audioImporter = {recognises: isAudio, prepare};
