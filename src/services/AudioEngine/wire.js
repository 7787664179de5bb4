/**
 * Messages to bytes and back. A batch is a run of messages, each made of 8-byte cells:
 * one for its id and its length in cells (two little-endian u32s), then its fields in order.
 * A single value is one f64 cell. A list is an f64 count, then its items, padded to a whole cell.
 */
import {PROTOCOL} from './protocol';

const CELL_BYTES = 8;

export const LIST_TYPES = {
  'u8[]': Uint8Array,
  'u32[]': Uint32Array,
  'i32[]': Int32Array,
  'f32[]': Float32Array,
  'f64[]': Float64Array,
};

/** An id comes from the name, so a new message leaves the other areas' headers as they were. */
export const messageId = name =>
  [...name].reduce(
    (hash, letter) => (hash * 131 + letter.charCodeAt(0)) >>> 0,
    0,
  );

const AREAS = Object.values(PROTOCOL);
const ENUMS = Object.assign({}, ...AREAS.map(area => area.enums));

const LAYOUTS = AREAS.flatMap(area => Object.entries(area.messages)).map(
  ([name, fields]) => ({
    name,
    id: messageId(name),
    fields: Object.entries(fields).map(([key, type]) => ({
      key,
      List: LIST_TYPES[type],
      names: type === 'bool' ? [false, true] : ENUMS[type],
    })),
  }),
);
const BY_NAME = new Map(LAYOUTS.map(layout => [layout.name, layout]));
const BY_ID = new Map(LAYOUTS.map(layout => [layout.id, layout]));

const listCells = (List, count) =>
  Math.ceil((count * List.BYTES_PER_ELEMENT) / CELL_BYTES);

const firstCell = (name, {key, List, names}, value) => {
  const number = List ? value?.length : names ? names.indexOf(value) : value;
  if (
    typeof number !== 'number' ||
    Number.isNaN(number) ||
    (names && number < 0)
  ) {
    throw new Error(`The message ${name} cannot carry ${value} as its ${key}`);
  }
  return number;
};

const cellCount = ([name, values]) => {
  if (!BY_NAME.has(name)) {
    throw new Error(`The engine has no message "${name}"`);
  }
  return BY_NAME.get(name).fields.reduce(
    (count, {key, List}) =>
      count + 1 + (List ? listCells(List, values[key]?.length ?? 0) : 0),
    1,
  );
};

/** Takes a list of `[name, fields]`. Lists may be plain or typed arrays, and enums go by name. */
export const encodeBatch = messages => {
  const counts = messages.map(cellCount);
  const cells = new Float64Array(counts.reduce((sum, count) => sum + count, 0));
  const words = new Uint32Array(cells.buffer);
  let at = 0;
  messages.forEach(([name, values], index) => {
    const {id, fields} = BY_NAME.get(name);
    words[2 * at] = id;
    words[2 * at++ + 1] = counts[index];
    for (const field of fields) {
      const value = values[field.key];
      cells[at++] = firstCell(name, field, value);
      if (field.List) {
        new field.List(cells.buffer, at * CELL_BYTES, value.length).set(value);
        at += listCells(field.List, value.length);
      }
    }
  });
  return new Uint8Array(cells.buffer);
};

/** Gives a list of `[name, fields]`, whose lists are views of `bytes`. */
export const decodeBatch = ({buffer, byteOffset, byteLength}) => {
  const cells = new Float64Array(buffer, byteOffset, byteLength / CELL_BYTES);
  const words = new Uint32Array(buffer, byteOffset, cells.length * 2);
  const messages = [];
  for (let at = 0; at < cells.length;) {
    const {name, fields} = BY_ID.get(words[2 * at++]);
    const values = {};
    for (const {key, List, names} of fields) {
      const number = cells[at++];
      if (List) {
        values[key] = new List(buffer, byteOffset + at * CELL_BYTES, number);
        at += listCells(List, number);
      } else {
        values[key] = names ? names[number] : number;
      }
    }
    messages.push([name, values]);
  }
  return messages;
};
