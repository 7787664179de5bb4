import {gainToDb} from '../../src/music/params/decibels';
import {prepareImport} from '../../src/services/importing/prepare';
import {renderSong} from '../../src/services/render/renderSong';
import {buildSong} from '../support/songs';
import {storeInTempFolder} from '../support/storage';
import {MIDI_FILES} from './support/midiFiles';

storeInTempFolder();

test.each(['beethoven.rmi', 'format0-song.mid', 'shift-jis-tracks.mid'])(
  'the whole band of %s is at a good level, and would not clip even with no limiter',
  async name => {
    const folder = 'project';
    const {addTo} = await prepareImport(
      MIDI_FILES.find(file => file.name === name),
      {folder},
    );
    const {song} = await addTo(buildSong(), {setsTiming: true});
    const mix = await renderSong(song, {
      folder,
      sampleRateHz: 48000,
      onAudio: () => {},
    });
    expect(gainToDb(mix.truePeak)).toBeLessThan(0);
    expect(mix.integratedLufs).toBeGreaterThan(-23);
  },
);
