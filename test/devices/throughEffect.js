import {deviceValues} from '../../src/music/devices';
import {withEntry} from '../../src/music/song/change';
import {MASTER_ID, makeSlot} from '../../src/music/song/records';
import {renderOffline} from '../support/renderOffline';
import {buildSong} from '../support/songs';
import {kitWith, writeSound} from '../support/sounds';

export const RATES_HZ = [44100, 48000, 96000];

/** A song in which a pad plays `sides` unchanged into one effect on the master. */
export const songWithEffect = (
  componentId,
  params,
  sides,
  {rateHz = 48000, ...project} = {},
) => {
  const kit = kitWith({sample: writeSound('input', sides, rateHz)});
  const song = buildSong({
    ...project,
    tracks: [{...kit, notes: [{startTick: 0, pitch: 36, velocity: 127}]}],
  });
  const slot = makeSlot({
    id: 'effect',
    trackId: MASTER_ID,
    position: 0,
    componentId,
    params,
  });
  return withEntry(song, 'slots', MASTER_ID, [slot]);
};

/** Gives the render, with all of the effect's `values`. */
export const throughEffect = async (
  componentId,
  params,
  sides,
  {rateHz = 48000, ...project} = {},
) => ({
  ...(await renderOffline(
    songWithEffect(componentId, params, sides, {rateHz, ...project}),
    {sampleRateHz: rateHz},
  )),
  values: deviceValues(componentId, params),
});
