import {useEffect} from 'react';
import useLatest from '../useLatest';
import {isTaken} from '../useShortcuts';

/**
 * Lets a computer keyboard play. `codes` lists its keys by place, whatever letters they bear.
 * Every `onDown(code, place)` is followed by an `onUp(code)`.
 */
const useTypedKeys = (codes, onDown, onUp) => {
  const latest = useLatest({onDown, onUp});
  useEffect(() => {
    const listening = new AbortController();
    const listen = (type, listener) =>
      window.addEventListener(type, listener, {
        capture: true,
        signal: listening.signal,
      });
    listen('keydown', event => {
      const {code, repeat, ctrlKey, metaKey, altKey, shiftKey} = event;
      if (
        codes.includes(code) &&
        !(repeat || ctrlKey || metaKey || altKey || shiftKey || isTaken(event))
      ) {
        latest.current.onDown(code, codes.indexOf(code));
      }
    });
    const liftAll = () => codes.forEach(code => latest.current.onUp(code));
    // macOS hides the release of any key while ⌘ is down.
    listen('keyup', ({code, key}) =>
      key === 'Meta' ? liftAll() : latest.current.onUp(code),
    );
    listen('blur', ({target}) => target === window && liftAll());
    return () => listening.abort();
  }, [codes, latest]);
};

export default useTypedKeys;
