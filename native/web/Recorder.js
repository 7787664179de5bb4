import {liveAudio} from './AudioEngine';

const RAW_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

let emit;
let stream = null;
let source = null;

const openStream = () =>
  navigator.mediaDevices.getUserMedia({audio: RAW_AUDIO}).catch(({name}) => {
    if (name === 'NotAllowedError') {
      return null;
    }
    throw new Error(
      name === 'NotFoundError'
        ? 'No microphone is connected.'
        : 'The microphone could not start. Another app may be using it.',
    );
  });

const stopInput = async () => {
  source?.disconnect();
  stream?.getTracks().forEach(track => track.stop());
  stream = source = null;
};

export default {
  capabilities: {
    opensSettings: false,
    howToAllow:
      'Open this site’s settings with the icon at the left of the address bar, and set Microphone to Allow.',
  },
  connect: emitEvent => (emit = emitEvent),

  startInput: async () => {
    stream ??= await openStream();
    if (!stream) {
      return null;
    }
    const [track] = stream.getAudioTracks();
    track.onended = () => stopInput().then(() => emit('inputLost'));
    const {channelCount, latency = 0} = track.getSettings();
    const {context, node, setInputLatency} = await liveAudio();
    source?.disconnect();
    source = context.createMediaStreamSource(stream);
    source.connect(node);
    setInputLatency(latency);
    return {channels: channelCount > 1 ? 2 : 1};
  },
  stopInput,
  openSettings: () => {
    throw new Error('A page cannot open the browser’s settings');
  },
};
