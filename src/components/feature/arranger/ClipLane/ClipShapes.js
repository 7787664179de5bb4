import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {spanOf} from '../../../../music/clips/clipSpans';
import {colors, shade} from '../../../../theme';
import {clipsWithin} from '../../../../utils/arranger/clipHits';
import {
  SKETCH_STROKE,
  musicOf,
  noteSketch,
} from '../../../../utils/arranger/noteSketch';
import {rectPath, roundedRectPath} from '../../../../utils/svgPath';
import {boxInSpan, xInSpan} from '../../../../utils/viewport/drawnArea';
import AudioFace from './AudioFace';
import {drawsSameClips} from './drawsSameClips';
import {CLIP_HEIGHT, CLIP_RADIUS, TITLE_HEIGHT} from './style';

const NOTE_MARGIN = 8;
/** Keeps a note on a clip's first tick clear of the clip's edge. */
const NOTE_INDENT = 3;

const notesPath = (song, clip, span) => {
  const {startTick, endTick} = spanOf(clip, song.project);
  const firstTick = Math.max(startTick, span.fromTick);
  const indentTicks = (NOTE_INDENT + 2) / span.pxPerTick;
  const patternZeroTick = startTick - clip.offsetTicks;
  const music = musicOf(song, song.patterns[clip.patternId]);
  return noteSketch(music, {
    fromTick: firstTick - patternZeroTick,
    toTick: Math.min(endTick - indentTicks, span.toTick) - patternZeroTick,
    pxPerTick: span.pxPerTick,
    left: xInSpan(span, firstTick) + NOTE_INDENT,
    top: TITLE_HEIGHT + NOTE_MARGIN,
    height: CLIP_HEIGHT - TITLE_HEIGHT - 2 * NOTE_MARGIN,
  });
};

/** Every clip of a lane in three paths: bodies, title bars and notes. */
const ClipShapes = ({song, track, span}) => {
  const color = track.mute ? colors.secondary : track.color;
  const clips = clipsWithin(song, track.id, span);
  let [bodies, titles, notes] = ['', '', ''];
  for (const clip of clips) {
    const box = boxInSpan(span, spanOf(clip, song.project));
    const gap = Math.min(box.width / 8, 1);
    const [left, width] = [box.left + gap, Math.max(box.width - 2 * gap, 1)];
    const radius = Math.min(CLIP_RADIUS, Math.floor(width / 4));
    bodies += roundedRectPath(left, 0, width, CLIP_HEIGHT, radius);
    titles += roundedRectPath(left, 0, width, TITLE_HEIGHT, radius);
    titles += rectPath(left, radius, width, TITLE_HEIGHT - radius);
    notes += clip.patternId ? notesPath(song, clip, span) : '';
  }

  return (
    <>
      <Svg width={span.widthPx} height={CLIP_HEIGHT}>
        <Path d={bodies} fill={shade(color)} />
        <Path d={titles} fill={color} />
        <Path d={notes} stroke={color} {...SKETCH_STROKE} />
      </Svg>
      {clips.map(
        clip =>
          clip.audioFileId && (
            <AudioFace
              key={clip.id}
              song={song}
              clip={clip}
              span={span}
              color={color}
            />
          ),
      )}
    </>
  );
};

export default memo(ClipShapes, drawsSameClips);
