import {round} from 'lodash-es';
import {clipsOf, inOrder, songBars} from '../../music/song/queries';
import {fileUrisOf} from './fileUri';

const THUMBNAIL_ROWS = 4;
/** A gap narrower than this share of the song would not show. */
const SMALLEST_GAP = 0.04;

const spansOf = (clips, bars) =>
  clips.reduce((spans, {startBar, lengthBars}) => {
    const from = round(startBar / bars, 3);
    const to = Math.min(round((startBar + lengthBars) / bars, 3), 1);
    const last = spans[spans.length - 1];
    if (last && from - last[1] < SMALLEST_GAP) {
      last[1] = to;
    } else {
      spans.push([from, to]);
    }
    return spans;
  }, []);

/** What is known of a project without opening it. */
export const summaryOf = song => {
  const {name, tempo, modifiedAt} = song.project;
  const bars = songBars(song);
  const thumbnail = inOrder(song.tracks)
    .filter(({id}) => clipsOf(song, id).length > 0)
    .slice(0, THUMBNAIL_ROWS)
    .map(({id, color}) => ({color, spans: spansOf(clipsOf(song, id), bars)}));
  return {name, tempo, modifiedAt, thumbnail, fileUris: fileUrisOf(song)};
};
