import {makeAudioFile} from '../../music/audio/audioTracks';
import {passesOf} from '../../music/audio/takes';
import {takesRecorded} from '../../stores/edits/audio';
import {selectSong} from '../../stores/selector';
import {newId} from '../../utils/newId';
import {convertWav} from '../exporting/convertWav';
import {notify} from '../notices';
import {projectTask} from '../sampling/projectTask';
import {discardTake} from './takeShelf';

const TAKE_BITS = 24;

const layPasses = (take, passes, {trackId, timing}) =>
  projectTask(
    {
      title: 'Saving the take',
      failureTitle: 'Could not put the take on its track',
    },
    async ({folder, signal, onProgress}) => {
      const takes = [];
      for (const [index, pass] of passes.entries()) {
        const id = newId();
        const audio = await convertWav(take.path, `${folder}/${id}.wav`, {
          ...pass,
          bits: TAKE_BITS,
          signal,
          onProgress: share => onProgress((index + share) / passes.length),
        });
        const audioFile = makeAudioFile(
          {id, sourceName: `Take ${index + 1}`},
          audio,
        );
        takes.push({startTick: pass.startTick, audioFile});
      }
      return takesRecorded({trackId, takes, timing});
    },
  );

/** A thunk that moves a take from the shelf onto its track. If it cannot, the take stays there. */
export const keepTake = (take, place) => async (dispatch, getState) => {
  const hasTrack = () => {
    const song = selectSong(getState());
    return song?.project.id === place.timing.id && place.trackId in song.tracks;
  };
  const passes = passesOf(take, place.timing);
  const isLaid =
    passes.length > 0 &&
    hasTrack() &&
    (await dispatch(layPasses(take, passes, place)));
  if (passes.length === 0 || (isLaid && hasTrack())) {
    await discardTake(take.id);
  } else if (!hasTrack()) {
    notify({
      title: 'The take was kept',
      detail: 'Find it under “Record a sample” in any project.',
    });
  }
};
