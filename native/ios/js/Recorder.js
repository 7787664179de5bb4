import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request as requestPermission,
} from 'react-native-permissions';
import {on, requestValue} from './bridge';

export default {
  capabilities: {
    opensSettings: true,
    howToAllow: 'Turn on Microphone for Kilnbeat in Settings.',
  },
  connect: emit => on('Recorder.inputLost', () => emit('inputLost')),

  startInput: async () => {
    if (
      (await requestPermission(PERMISSIONS.IOS.MICROPHONE)) !== RESULTS.GRANTED
    ) {
      return null;
    }
    const channels = await requestValue('Recorder.setInput', true);
    if (channels === 0) {
      throw new Error(
        'The microphone could not start. A call or another app may be using it.',
      );
    }
    return {channels: Math.min(channels, 2)};
  },
  stopInput: () => requestValue('Recorder.setInput', false),
  openSettings: () => openSettings(),
};
