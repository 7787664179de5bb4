import {mapValues} from 'lodash-es';
import {withProjectFields} from './change';
import {typedName} from './naming';

export const withProjectName = (song, {name}) =>
  withProjectFields(song, {name: typedName(name)});

/** The same music as another project. */
export const withIdentity = (song, {id, name, createdAt}) => ({
  ...withProjectFields(song, {id, name, createdAt}),
  tracks: mapValues(song.tracks, track => ({...track, projectId: id})),
});
