import {withLaneOf} from '../../../test/support/exportRig';
import {renderOffline} from '../../../test/support/renderOffline';
import {signal} from '../../../test/support/signals';
import {BAR_TICKS, buildSong, notesAt} from '../../../test/support/songs';
import {kitWith, writeSound} from '../../../test/support/sounds';
import {storeInTempFolder} from '../../../test/support/storage';
import {gainToDb} from '../params/decibels';
import {valueAtTick} from './points';
import {stripAutomation} from './stripAutomation';

storeInTempFolder();

const VOLUME = {trackId: 't0', paramId: 'volumeDb'};

test.each([
  ['alone', []],
  [
    'under a song lane',
    [
      [8000, 0.4],
      [10000, 0.9],
    ],
  ],
])(
  'a pattern’s lane %s unrolls to what the engine plays',
  async (name, along) => {
    const steady = writeSound('steady', [signal(6 * 96000, () => 0.25)]);
    const bare = buildSong({
      tracks: [
        {
          ...kitWith({sample: steady}),
          volumeDb: -9,
          patterns: [{notes: notesAt([0], {pitch: 36, velocity: 127})}, {}],
          clips: [
            {},
            {pattern: 1, startBar: 1, lengthBars: 2.5, offsetTicks: 960},
            {pattern: 1, startBar: 5},
          ],
        },
      ],
    });
    const song = withLaneOf(
      withLaneOf(bare, VOLUME, along),
      {...VOLUME, patternId: 't0-p1'},
      [
        [480, 1],
        [2880, 0.5],
      ],
    );
    const {left} = await renderOffline(song);
    const {volumeDb} = stripAutomation(song, song.tracks.t0);
    for (let tick = 240; tick < 6 * BAR_TICKS; tick += 480) {
      expect([tick, valueAtTick(volumeDb, tick)]).toEqual([
        tick,
        expect.closeTo(gainToDb(left[tick * 25] / 0.25), 0),
      ]);
    }
  },
);
