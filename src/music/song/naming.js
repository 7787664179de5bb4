import {MAX_NAME_LENGTH} from '../limits';
import {Refusal} from '../Refusal';

/** A typed name as it is stored. */
export const typedName = text => {
  const name = text.trim().slice(0, MAX_NAME_LENGTH);
  if (name === '') {
    throw new Refusal('A name needs at least one character.');
  }
  return name;
};

/** `name` if no record has it, else the first free one of its series: "Bass", "Bass 2", "Bass 3". */
export const unusedName = (name, records) => {
  const taken = new Set(records.map(record => record.name));
  const stem = name.replace(/ \d+$/, '');
  let candidate = name.slice(0, MAX_NAME_LENGTH);
  for (let number = 2; taken.has(candidate); number++) {
    const suffix = ` ${number}`;
    candidate = stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
};
