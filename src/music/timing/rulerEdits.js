/** The loop range and the section markers. */
import {clamp, sortBy} from 'lodash-es';
import {MAX_BARS} from '../limits';
import {withProjectFields} from '../song/change';
import {typedName} from '../song/naming';
import {songBars} from '../song/queries';
import {barsToTicks} from '../time';

export const spanOfBars = ({startBar, endBar}, meter) => ({
  startTick: barsToTicks(startBar, meter),
  endTick: barsToTicks(endBar, meter),
});

/** "Bar 3" or "Bars 3–6", counting from 1. */
export const barsName = ({startBar, endBar}) => {
  const [first, last] = [Math.floor(startBar) + 1, Math.ceil(endBar)];
  return first === last ? `Bar ${first}` : `Bars ${first}–${last}`;
};

export const loopBars = project => ({
  startBar: project.loopStartBar,
  endBar: project.loopEndBar,
});

export const withLoopToggled = song =>
  withProjectFields(song, {loopOn: !song.project.loopOn});

/** Loops whole bars, at least one. The range no longer follows the song's length. */
export const withLoop = (song, {startBar, endBar}) => {
  const loopStartBar = clamp(Math.round(startBar), 0, MAX_BARS - 1);
  return withProjectFields(song, {
    loopStartBar,
    loopEndBar: clamp(Math.round(endBar), loopStartBar + 1, MAX_BARS),
    loopOn: true,
    loopFollowsSong: false,
  });
};

export const withSongLooped = song =>
  withProjectFields(song, {loopOn: true, loopFollowsSong: true});

const markersNotAt = ({markers}, bar) =>
  markers.filter(marker => marker.bar !== bar);

/** Names the section that starts at a bar. A bar has one marker at most. */
export const withMarker = (song, {bar, name, idSeed}) => {
  const marker = {id: idSeed, bar, name: typedName(name)};
  const markers = sortBy([...markersNotAt(song.project, bar), marker], 'bar');
  return withProjectFields(song, {markers});
};

/** It stays put if the bar has a marker already. */
export const withMarkerMoved = (song, {markerId, bar}) => {
  const {markers} = song.project;
  if (markers.some(marker => marker.bar === bar)) {
    return song;
  }
  const moved = markers.map(it => (it.id === markerId ? {...it, bar} : it));
  return withProjectFields(song, {markers: sortBy(moved, 'bar')});
};

export const withoutMarker = (song, {bar}) =>
  withProjectFields(song, {markers: markersNotAt(song.project, bar)});

/** `{startBar, endBar}` from a marker to the next, or to the song's end. */
export const sectionOf = (song, {bar}) => {
  const next = song.project.markers.find(marker => marker.bar > bar);
  return {
    startBar: bar,
    endBar: next?.bar ?? Math.max(songBars(song), Math.floor(bar) + 1),
  };
};
