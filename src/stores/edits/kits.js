import {
  withKitSaved,
  withKitSwapped,
  withoutSound,
} from '../../music/kits/kitEdits';
import {
  withPadFields,
  withPadMoved,
  withPadsFilled,
  withoutPad,
} from '../../music/kits/padEdits';
import {defineEdit} from '../slices/song';

export const padChanged = defineEdit('padChanged', withPadFields);
export const padMoved = defineEdit('padMoved', withPadMoved);
export const padRemoved = defineEdit('padRemoved', withoutPad);
export const padsFilled = defineEdit('padsFilled', withPadsFilled);
export const kitSaved = defineEdit('kitSaved', withKitSaved);
export const kitSwapped = defineEdit('kitSwapped', withKitSwapped);
export const soundDeleted = defineEdit('soundDeleted', withoutSound);
