import {presetsOf} from '../../music/devices/presets';
import {withMostRecent} from '../../music/mixing/deviceCatalogue';
import {playsSamples} from '../../music/mixing/instrumentEdits';
import {Component, isBuiltIn} from '../../music/song/components';
import {kitOf} from '../../music/song/queries';
import {makeKit} from '../../music/song/records';
import {
  effectAdded,
  effectReplaced,
  instrumentChanged,
} from '../../stores/edits/slots';
import {selectFolder, selectSettings, selectSong} from '../../stores/selector';
import {settingsChanged} from '../../stores/slices/settings';
import {newId} from '../../utils/newId';
import {DEFAULT_KIT_ID, bringKit} from '../library';
import {notifyFailure} from '../notices';

/** A sampler on a track with no sounds gets a kit: drums for pads, or an empty one for keys. */
const soundsFor = (componentId, kit, folder) => {
  if (!playsSamples(componentId) || kit?.pads.length > 0) {
    return {};
  }
  return componentId === Component.drum
    ? bringKit(DEFAULT_KIT_ID, folder)
    : {kit: makeKit({name: 'Key sampler'}), samples: []};
};

const changeInstrument = (trackId, device) => async (dispatch, getState) => {
  const folder = selectFolder(getState());
  const kit = kitOf(selectSong(getState()), trackId);
  const sounds = await soundsFor(device.componentId, kit, folder);
  if (
    selectFolder(getState()) !== folder ||
    !selectSong(getState()).tracks[trackId]
  ) {
    return null;
  }
  const [preset] = presetsOf(device.componentId);
  const sound = preset && {params: preset.params, presetName: preset.name};
  return dispatch(
    instrumentChanged({trackId, device: {...device, ...sound}, ...sounds}),
  );
};

/**
 * A thunk that loads an entry of the catalogue into `{stripId, slotId}`, in place of what is there,
 * or with no slotId into a free effect slot. It gives the new slot's id, or null.
 */
export const loadDevice =
  (place, {componentId, name, role}) =>
  async (dispatch, getState) => {
    const device = {
      id: newId(),
      componentId,
      name: isBuiltIn(componentId) ? null : name,
    };
    const edit = place.slotId ? effectReplaced : effectAdded;
    const {recentComponentIds} = selectSettings(getState());
    dispatch(
      settingsChanged({
        recentComponentIds: withMostRecent(recentComponentIds, componentId),
      }),
    );
    try {
      const done = await dispatch(
        role === 'instrument'
          ? changeInstrument(place.stripId, device)
          : edit({...place, device}),
      );
      return done && device.id;
    } catch (error) {
      notifyFailure(`${name} could not be loaded`, error);
      return null;
    }
  };
