/** Runs in the page before the app: Web MIDI with scripted gear, since Chromium here has none. */
const installGear = devices => {
  const ports = new Map();
  const access = {inputs: new Map(), outputs: new Map()};
  const gear = (window.midiGear = {sent: []});

  gear.setState = (name, state) => {
    const port = Object.assign(ports.get(name), {state});
    const connected = access[`${port.type}s`];
    if (state === 'connected') {
      connected.set(port.id, port);
    } else {
      connected.delete(port.id);
    }
    access.onstatechange?.({port});
  };
  gear.play = (name, bytes) =>
    ports.get(name).onmidimessage({
      data: Uint8Array.from(bytes),
      timeStamp: performance.now(),
    });

  for (const [name, type] of Object.entries(devices)) {
    ports.set(name, {
      id: `id of ${name}`,
      name,
      type,
      send: bytes => gear.sent.push([...bytes]),
    });
    gear.setState(name, 'connected');
  }

  // The browser asks once, and remembers the answer.
  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async wanted =>
    wanted.name === 'midi'
      ? {state: sessionStorage.midi ?? 'prompt'}
      : query(wanted);
  navigator.requestMIDIAccess = async () => {
    sessionStorage.midi = 'granted';
    return access;
  };
};

/** `devices` maps each port's name to 'input' or 'output'. Call it before the page opens. */
export const scriptMidi = async (page, devices) => {
  await page.addInitScript(installGear, devices);
  const call = (verb, ...args) =>
    page.evaluate(
      ([name, values]) => window.midiGear[name](...values),
      [verb, args],
    );
  return {
    play: (name, bytes) => call('play', name, bytes),
    unplug: name => call('setState', name, 'disconnected'),
    plugIn: name => call('setState', name, 'connected'),
    sent: () => page.evaluate(() => window.midiGear.sent),
  };
};
