import {BAR_TICKS as BAR, buildSong} from '../../../test/support/songs';
import {tappedTempo, withTap} from './tapTempo';
import {withTempo, withoutTempoChange} from './tempoEdits';

const audioSong = (...clips) =>
  buildSong({
    audioFiles: [{id: 'file', durationMs: 8000}],
    tracks: [
      {
        type: 'audio',
        clips: clips.map(clip => ({
          audioFileId: 'file',
          lengthBars: 4,
          ...clip,
        })),
      },
    ],
  });

const lengthsOf = song =>
  song.clips.t0.map(clip => Number(clip.lengthBars.toFixed(9)));

it('keeps audio clips their seconds, and fitted ones their bars', () => {
  const song = audioSong({}, {startBar: 10, fitBars: 4});
  expect(lengthsOf(withTempo(song, {tempo: 60}))).toEqual([2, 4]);
  expect(lengthsOf(withTempo(song, {tempo: 180}))).toEqual([6, 4]);
});

it('counts only what follows a stepped change', () => {
  const stepped = withTempo(audioSong({}), {tempo: 60, tick: 2 * BAR});
  expect(lengthsOf(stepped)).toEqual([3]);
  expect(lengthsOf(withoutTempoChange(stepped, {tick: 2 * BAR}))).toEqual([4]);
});

it('stops a clip at the next, and gives its length back later in the same drag', () => {
  const source = audioSong({}, {startBar: 4});
  const squeezed = withTempo(source, {tempo: 240, source});
  expect(lengthsOf(squeezed)).toEqual([4, 8]);
  expect(lengthsOf(withTempo(squeezed, {tempo: 120, source}))).toEqual([4, 4]);
});

it.each([19.9, 301, NaN])('refuses a tempo of %d', tempo => {
  expect(() => withTempo(buildSong(), {tempo})).toThrow('20 to 300');
});

it('averages taps, and starts again after a pause', () => {
  const tempoOf = timesMs => tappedTempo(timesMs.reduce(withTap, []));
  expect(tempoOf([0])).toBeNull();
  expect(tempoOf([0, 610, 1190, 1800])).toBe(100);
  expect(tempoOf([0, 600, 9000, 9400])).toBe(150);
});
