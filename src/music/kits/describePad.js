import {formatValue} from '../params/formatValue';
import {PAD_PARAMS} from '../params/padParams';
import {noteName} from '../scales';

const SHOWN = PAD_PARAMS.filter(({key}) =>
  ['pitchSemis', 'gainDb'].includes(key),
);

/** A pad's note and what sets it apart, such as "F#2 · −6.0 dB · Choke 1". */
export const describePad = pad =>
  [
    noteName(pad.note),
    !pad.sampleId && 'No sound',
    ...SHOWN.map(
      spec =>
        pad[spec.key] !== spec.defaultValue && formatValue(pad[spec.key], spec),
    ),
    pad.chokeGroup !== null && `Choke ${pad.chokeGroup}`,
    pad.reverse && 'Reversed',
    !pad.oneShot && 'Held',
  ]
    .filter(Boolean)
    .join(' · ');
