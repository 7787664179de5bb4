/** What the Files module needs of the page: its picker, downloads, drops and life cycle. */
import {existingBlob} from './blobOf';
import {admit} from './inbox';

/** Long enough for any browser to have started the download. */
const DOWNLOAD_ADDRESS_MS = 60000;

const preventDefault = event => event.preventDefault();

export const pick = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      resolve(admit(input.files));
      input.remove();
    };
    Object.assign(input, {
      type: 'file',
      multiple: true,
      hidden: true,
      onchange: finish,
      oncancel: finish,
    });
    document.body.append(input);
    input.click();
  });

export const share = async path => {
  const blob = await existingBlob(path);
  const href = URL.createObjectURL(
    blob.slice(0, blob.size, 'application/octet-stream'),
  );
  const download = path.split('/').pop();
  Object.assign(document.createElement('a'), {href, download}).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_ADDRESS_MS);
};

export const warnOnQuit = isOn => {
  window.onbeforeunload = isOn ? preventDefault : null;
};

export const connect = emit => {
  window.addEventListener('dragover', preventDefault);
  window.addEventListener('drop', event => {
    if (event.dataTransfer.files.length > 0) {
      event.preventDefault();
      emit('received', admit(event.dataTransfer.files));
    }
  });
  window.addEventListener('pagehide', () => emit('leaving'));
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'hidden') {
      emit('leaving');
    }
  });
};
