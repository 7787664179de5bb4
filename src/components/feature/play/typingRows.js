/** The keys of a computer keyboard that play each surface, from its lowest note or first pad up. */
const codesOf = letters =>
  [...letters].map(letter => (letter === ',' ? 'Comma' : `Key${letter}`));

export const PIANO_ROW = codesOf('AWSEDFTGYHUJK');
export const TWO_ROWS = codesOf('ZXCVBNM,ASDFGHJK');
