import {withInstrument} from '../../music/mixing/instrumentEdits';
import {
  withEffect,
  withEffectAt,
  withEffectCopy,
  withPreset,
  withSideChain,
  withSlotFields,
  withSlotReplaced,
  withoutEffect,
} from '../../music/mixing/slotEdits';
import {defineEdit} from '../slices/song';

export const effectAdded = defineEdit('effectAdded', withEffect);
export const effectReplaced = defineEdit('effectReplaced', withSlotReplaced);
export const effectMoved = defineEdit('effectMoved', withEffectAt);
export const effectCopied = defineEdit('effectCopied', withEffectCopy);
export const effectRemoved = defineEdit('effectRemoved', withoutEffect);
export const instrumentChanged = defineEdit(
  'instrumentChanged',
  withInstrument,
);
export const sideChainChosen = defineEdit('sideChainChosen', withSideChain);
export const slotBypassed = defineEdit(
  'slotBypassed',
  (song, {bypass, ...place}) => withSlotFields(song, place, {bypass}),
);
export const presetChosen = defineEdit('presetChosen', withPreset);
