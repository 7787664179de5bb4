import {useEffect} from 'react';
import useLatest from './useLatest';

const KEY_NAMES = {' ': 'space', backspace: 'delete'};

const chordOf = ({key, ctrlKey, metaKey, altKey, shiftKey}) =>
  [
    (ctrlKey || metaKey) && 'mod',
    altKey && 'alt',
    shiftKey && 'shift',
    KEY_NAMES[key.toLowerCase()] ?? key.toLowerCase(),
  ]
    .filter(Boolean)
    .join('+');

/** A held arrow or undo goes on; a held switch, such as play, must not flicker. */
const mayRepeat = event => /arrow|mod/.test(chordOf(event));

/** Text fields and sheets keep their keys, and a focused slider its arrows. */
export const isTaken = ({target, key}) =>
  target.closest('input, textarea') ||
  document.querySelector('[aria-modal="true"]') ||
  (key.startsWith('Arrow') && target.closest('[role="slider"]'));

/**
 * Takes handlers by chord, such as `space`, `delete` or `mod+shift+z`, where `mod` is Ctrl or ⌘.
 * They listen while the caller's screen is on top.
 */
const useShortcuts = handlers => {
  const onKey = useLatest(event => {
    const handle = handlers[chordOf(event)];
    if (handle && !event.defaultPrevented && !isTaken(event)) {
      // Its release is taken too, or the space bar would also press the button last touched.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && (!event.repeat || mayRepeat(event))) {
        handle();
      }
    }
  });
  useEffect(() => {
    const listener = event => onKey.current(event);
    const listening = new AbortController();
    ['keydown', 'keyup'].forEach(type =>
      window.addEventListener(type, listener, {
        capture: true,
        signal: listening.signal,
      }),
    );
    return () => listening.abort();
  }, [onKey]);
};

export default useShortcuts;
