import {withAudioTrack} from '../../music/audio/audioTracks';
import {withSlicedKit} from '../../music/audio/slicing';
import {withTakes} from '../../music/audio/takes';
import {defineEdit} from '../slices/song';

export const audioTrackMade = defineEdit('audioTrackMade', withAudioTrack);
export const kitSliced = defineEdit('kitSliced', withSlicedKit);
export const takesRecorded = defineEdit('takesRecorded', withTakes);
