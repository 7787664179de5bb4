/** Stands in for the permission and the switch. A test gives the sound itself to `renderLive`. */
let emit;

export const microphone = {isAllowed: true, isOn: false};

export const unplugMicrophone = () => {
  microphone.isOn = false;
  emit('inputLost');
};

export default {
  capabilities: {opensSettings: true, howToAllow: 'Allow it in Settings.'},
  connect: emitEvent => (emit = emitEvent),
  startInput: async () => {
    microphone.isOn = microphone.isAllowed;
    return microphone.isOn ? {channels: 1} : null;
  },
  stopInput: async () => {
    microphone.isOn = false;
  },
  openSettings: () => {},
};
