/**
 * Files that the user picked or dropped. They are read where they lie, so that a huge one can be
 * refused without first being copied. A path is inbox/<channel>/<number>, and the page that holds
 * the file hands it to whoever asks on that channel, its workers included.
 */
import {once} from 'lodash-es';

const files = new Map();
let count = 0;

const ownChannel = once(() => {
  const channel = new BroadcastChannel(crypto.randomUUID());
  channel.onmessage = ({data: {path}}) =>
    channel.postMessage({answered: path, file: files.get(path) ?? null});
  return channel;
});

export const isInInbox = path => path.startsWith('inbox/');

export const admit = fileList =>
  Array.from(fileList, file => {
    const path = `inbox/${ownChannel().name}/${count++}`;
    files.set(path, file);
    return {path, name: file.name};
  });

export const dismiss = path => files.delete(path);

export const inboxFile = path =>
  new Promise(resolve => {
    const channel = new BroadcastChannel(path.split('/')[1]);
    channel.onmessage = ({data: {answered, file}}) => {
      if (answered === path) {
        channel.close();
        resolve(file);
      }
    };
    channel.postMessage({path});
  });
