import fs from 'node:fs/promises';
import path from 'node:path';
import {uniqBy, upperFirst} from 'lodash-es';
import sirv from 'sirv';

const PREFIX = '/plugins/';
const DESCRIPTOR = 'descriptor.json';

/** A module as the app lists it; null for a broken descriptor, or a module that makes no sound. */
const describeModule = async (folder, descriptorPath) => {
  const urlOf = name =>
    PREFIX +
    path
      .join(path.dirname(descriptorPath), name)
      .split(path.sep)
      .map(encodeURIComponent)
      .join('/');
  try {
    const text = new TextDecoder().decode(
      await fs.readFile(path.join(folder, descriptorPath)),
    );
    const {
      name,
      vendor = '',
      identifier = `${vendor}.${name}`,
      keywords = [],
      ...facts
    } = JSON.parse(text);
    const makesSound =
      facts.hasAudioOutput !== false &&
      (facts.isInstrument || facts.hasAudioInput !== false);
    return name && makesSound
      ? {
          componentId: `wam:${identifier}`,
          name: String(name),
          maker: String(vendor),
          role: facts.isInstrument ? 'instrument' : 'effect',
          category: upperFirst(
            keywords.find(word => !/^(effect|instrument)$/i.test(word)),
          ),
          iconUri: facts.thumbnail ? urlOf(facts.thumbnail) : null,
          supportsMpe: facts.hasMpeInput === true,
          path: urlOf('index.js'),
        }
      : null;
  } catch {
    return null;
  }
};

const listModules = async folder => {
  const names = folder
    ? await fs.readdir(folder, {recursive: true}).catch(() => [])
    : [];
  const descriptors = names
    .filter(name => path.basename(name) === DESCRIPTOR)
    .sort();
  const modules = await Promise.all(
    descriptors.map(name => describeModule(folder, name)),
  );
  return uniqBy(modules.filter(Boolean), 'componentId');
};

/**
 * Middleware that serves the Web Audio Modules in a folder, and lists them at /plugins/. The folder
 * is read at each request, so new installs show without a restart.
 */
export const servePlugins = folder => {
  const serveFile =
    folder && sirv(folder, {dev: true, etag: true, extensions: []});
  return async (request, response, next) => {
    if (request.url === PREFIX) {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(await listModules(folder)));
    } else if (serveFile && request.url.startsWith(PREFIX)) {
      request.url = request.url.slice(PREFIX.length - 1);
      serveFile(request, response);
    } else {
      next();
    }
  };
};
