/**
 * Where a port's channels go. Routes are settings, and outlive any one song, so each channel holds
 * the track chosen for it in each recent song. It holds null if it is ignored.
 */
import {range} from 'lodash-es';

export const CHANNELS = range(16);
export const SELECTED_TRACK = 'selected track';
export const NO_TRACK = 'no track';

const REMEMBERED_SONGS = 100;

/** Gives a track's id, SELECTED_TRACK or NO_TRACK. `tracks` are the song's, by id. */
export const routeOf = (routes, channel, tracks) =>
  routes[channel] === null
    ? NO_TRACK
    : (routes[channel]?.find(trackId => trackId in tracks) ?? SELECTED_TRACK);

export const withRoute = (routes, {channel, route, tracks}) => {
  const elsewhere = (routes[channel] ?? []).filter(
    trackId => !(trackId in tracks),
  );
  const trackIds = route === SELECTED_TRACK ? elsewhere : [route, ...elsewhere];
  return {
    ...routes,
    [channel]: route === NO_TRACK ? null : trackIds.slice(0, REMEMBERED_SONGS),
  };
};
