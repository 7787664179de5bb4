import {
  withAudioClipFields,
  withAudioClips,
} from '../../music/clips/audioClipEdits';
import {
  withClipName,
  withClipsResized,
  withClipsSplit,
  withClipsUnique,
  withNewClip,
  withoutClips,
} from '../../music/clips/clipEdits';
import {
  withClipsDuplicated,
  withClipsMoved,
  withClipsPasted,
} from '../../music/clips/clipMoves';
import {defineEdit} from '../slices/song';

export const clipAdded = defineEdit('clipAdded', withNewClip);
export const clipRenamed = defineEdit('clipRenamed', withClipName);
export const audioClipsAdded = defineEdit('audioClipsAdded', withAudioClips);
export const audioClipChanged = defineEdit(
  'audioClipChanged',
  withAudioClipFields,
);
export const clipsMoved = defineEdit('clipsMoved', withClipsMoved);
export const clipsResized = defineEdit('clipsResized', withClipsResized);
export const clipsSplit = defineEdit('clipsSplit', withClipsSplit);
export const clipsDuplicated = defineEdit(
  'clipsDuplicated',
  withClipsDuplicated,
);
export const clipsPasted = defineEdit('clipsPasted', withClipsPasted);
export const clipsMadeUnique = defineEdit('clipsMadeUnique', withClipsUnique);
export const clipsDeleted = defineEdit('clipsDeleted', withoutClips);
