/** The core's Loader, answering on the port that the page hands it. */
import {createLoader} from '../../wasm/core';
import {blobOf} from '../Files/blobOf';

const blobs = new Map();
const reader = new FileReaderSync();

const files = {
  size: file => blobs.get(file)?.size ?? 0,
  read: (file, offset, into) => {
    try {
      const bytes = reader.readAsArrayBuffer(
        blobs.get(file).slice(offset, offset + into.length),
      );
      into.set(new Uint8Array(bytes));
      return bytes.byteLength;
    } catch {
      // The file is gone, which the Loader reports in its own way.
      return 0;
    }
  },
};

const serveOn = (port, loader) => {
  let turn = Promise.resolve();
  const serve = async ({binding, requests}) => {
    if (binding) {
      blobs.set(binding.file, await blobOf(binding.path).catch(() => null));
    }
    if (requests) {
      const answers = loader.serve(requests).slice();
      port.postMessage({answers}, [answers.buffer]);
      // A question brings its own file. Held on to, that would keep its bytes on disk once removed.
      blobs.delete(binding?.file);
    }
  };
  port.onmessage = ({data}) => {
    turn = turn
      .then(() => serve(data))
      .catch(error => port.postMessage({error}));
  };
};

self.onmessage = ({data: {wasmBytes, port}}) =>
  serveOn(port, createLoader(new WebAssembly.Module(wasmBytes), files));
