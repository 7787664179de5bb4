import {getSystemErrorMap} from 'node:util';

/** Names from files stay text: they can neither break the line nor command the terminal. */
export const writeLine = (stream, text) =>
  stream.write(`${text.replace(/\p{Cc}+/gu, ' ').trim()}\n`);

export const say = text => writeLine(process.stdout, text);

export const reasonOf = error => {
  const [, meaning] = getSystemErrorMap().get(error.errno) ?? [];
  return meaning && error.path ? `${error.path}: ${meaning}` : error.message;
};
