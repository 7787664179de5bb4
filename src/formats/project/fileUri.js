/** The same place, written without `./` or doubled slashes. */
export const plainUri = uri =>
  uri
    .split('/')
    .filter(step => step !== '' && step !== '.')
    .join('/');

const STARTS_ELSEWHERE = /^(\/|[a-z][a-z\d+.-]*:)/i;

/** Whether a relative path stays inside the folder that it starts from, on any system. */
export const isInsideFolder = uri =>
  plainUri(uri) !== '' &&
  !STARTS_ELSEWHERE.test(uri) &&
  !/[\\\0]/.test(uri) &&
  !uri.split('/').includes('..');

export const fileUrisOf = ({samples, audioFiles}) => [
  ...new Set(
    [...Object.values(samples), ...Object.values(audioFiles)].map(
      ({fileUri}) => fileUri,
    ),
  ),
];
