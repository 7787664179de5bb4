import fs from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

/** The root element of an .als file. XML that is not well formed throws. */
export const readSet = file =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    gunzipSync(fs.readFileSync(file)).toString(),
    'text/xml',
  ).documentElement;

export const childrenOf = element =>
  Array.from(element.childNodes).filter(node => node.tagName);

export const allIn = (element, tag = '*') =>
  Array.from(element.getElementsByTagName(tag));

/** The first element with each tag in turn, at any depth: `firstIn(track, 'Volume Manual')`. */
export const firstIn = (element, tags) =>
  tags.split(' ').reduce((parent, tag) => allIn(parent, tag)[0], element);

export const attributeOf = (element, name = 'Value') => {
  const text = element.getAttribute(name);
  return text === '' || isNaN(text) ? text : Number(text);
};

export const valueIn = (element, tags) => attributeOf(firstIn(element, tags));
