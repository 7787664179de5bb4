/**
 * Live's XML from plain data. In an object, `$` holds the attributes and every other key is a child:
 * a scalar becomes its `Value` attribute, a list repeats the element, and a function is called only
 * when its turn comes to be written. `$children` lists `[tag, content]` pairs of mixed tags.
 */
import {isFunction, isObject} from 'lodash-es';

const NOT_ALLOWED_IN_XML = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;
const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

const escaped = value =>
  typeof value === 'string'
    ? value
        .replace(NOT_ALLOWED_IN_XML, ' ')
        .replace(/[&<>"]/g, sign => ENTITIES[sign])
    : value;

const addElement = (parts, tag, content) => {
  if (isFunction(content)) {
    parts.push(() => addElement([], tag, content()).join(''));
  } else if (Array.isArray(content)) {
    content.forEach(item => addElement(parts, tag, item));
  } else if (!isObject(content)) {
    parts.push(`<${tag} Value="${escaped(content)}" />\n`);
  } else {
    const {$: attributes, $children, ...named} = content;
    const children = $children ?? Object.entries(named);
    let opening = `<${tag}`;
    for (const name in attributes) {
      opening += ` ${name}="${escaped(attributes[name])}"`;
    }
    parts.push(opening + (children.length > 0 ? '>\n' : ' />\n'));
    if (children.length > 0) {
      children.forEach(child => addElement(parts, ...child));
      parts.push(`</${tag}>\n`);
    }
  }
  return parts;
};

const PIECE_LENGTH = 1 << 18;

/** The document's text, in pieces that are made on demand. */
export function* xmlPieces(rootTag, content) {
  let piece = '<?xml version="1.0" encoding="UTF-8"?>\n';
  for (const part of addElement([], rootTag, content)) {
    piece += isFunction(part) ? part() : part;
    if (piece.length >= PIECE_LENGTH) {
      yield piece;
      piece = '';
    }
  }
  yield piece;
}

/** Live wants an Id on every member of a list. */
export const listed = items =>
  items.map((item, Id) => ({...item, $: {Id, ...item.$}}));
