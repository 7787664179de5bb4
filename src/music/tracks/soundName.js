import {slotName} from '../mixing/deviceCatalogue';
import {Component} from '../song/components';
import {kitOf, sourceSlotOf} from '../song/queries';

/** What a track plays, in a word or two: its kit, its instrument, or "Audio". */
export const soundName = (song, trackId) => {
  const slot = sourceSlotOf(song, trackId);
  if (!slot) {
    return 'Audio';
  }
  const playsKit = [Component.drum, Component.keys].includes(slot.componentId);
  return (playsKit && kitOf(song, trackId)?.name) || slotName(slot);
};
