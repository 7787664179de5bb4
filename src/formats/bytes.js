/** Whether the ASCII letters of `tag` stand at an offset. */
export const hasTag = (bytes, offset, tag) =>
  [...tag].every((letter, at) => bytes[offset + at] === letter.charCodeAt(0));
