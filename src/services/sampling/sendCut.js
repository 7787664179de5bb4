/**
 * Thunks that put a cut into the open song, and give whether they did. A cut is
 * `{path, name, trim, gain, marks}`, as the slicer makes it.
 */
import {makeAudioFile} from '../../music/audio/audioTracks';
import {sliceTrim} from '../../music/audio/slicing';
import {EDGE_FADE_SECONDS} from '../../music/audio/takes';
import {unusedName} from '../../music/song/naming';
import {audioTrackMade, kitSliced} from '../../stores/edits/audio';
import {padsFilled} from '../../stores/edits/kits';
import {newId} from '../../utils/newId';
import {convertWav} from '../exporting/convertWav';
import {withTempFolder} from '../Files/tempFolder';
import {addSound, bringSound, listSounds} from '../library/sounds';
import {inspectAudio} from './inspectAudio';
import {projectTask} from './projectTask';

/** Gives the new file's format, with the frame at which each of its `slices` starts. */
const writeCut = async (
  {path, trim, gain, marks},
  to,
  {signal, onProgress},
) => {
  const source = await inspectAudio(path);
  const frameAt = frac => Math.round(frac * source.frames);
  const firstFrame = frameAt(trim.startFrac);
  const frames = frameAt(trim.endFrac) - firstFrame;
  return {
    ...(await convertWav(path, to, {
      firstFrame,
      frames,
      gain,
      signal,
      onProgress,
    })),
    slices: [0, ...marks.map(mark => frameAt(mark) - firstFrame)],
  };
};

/** It joins the library too, for other projects. */
const makeSampleOf = (cut, task) =>
  withTempFolder(async temp => {
    const {frames, slices} = await writeCut(cut, `${temp}/cut.wav`, task);
    const sound = await addSound(
      `${temp}/cut.wav`,
      unusedName(cut.name, await listSounds()),
    );
    return {
      frames,
      sample: {...(await bringSound(sound, task.folder)), slices},
    };
  });

export const sendCutToKit = (cut, {trackId, replays}) =>
  projectTask(
    {title: 'Making the kit', failureTitle: 'Could not make the kit'},
    async task =>
      kitSliced({trackId, replays, ...(await makeSampleOf(cut, task))}),
  );

export const sendCutToPad = (cut, {trackId, index}) =>
  projectTask(
    {title: 'Adding the sample', failureTitle: 'Could not add the sample'},
    async task => {
      const {sample, frames} = await makeSampleOf(cut, task);
      return padsFilled({
        trackId,
        index,
        samples: [sample],
        ...sliceTrim(0, frames, frames),
      });
    },
  );

export const sendCutToClip = (cut, {trackId}) =>
  projectTask(
    {title: 'Making the clip', failureTitle: 'Could not make the clip'},
    async task => {
      const id = newId();
      const audio = await writeCut(cut, `${task.folder}/${id}.wav`, task);
      const audioFile = makeAudioFile({id, sourceName: cut.name}, audio);
      return audioTrackMade({
        trackId,
        name: cut.name,
        audioFile,
        fadeSeconds: EDGE_FADE_SECONDS,
      });
    },
  );
