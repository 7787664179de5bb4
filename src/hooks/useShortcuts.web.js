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

const TRANSPORT_CHORDS = ['space', 'shift+space', 'mod+z', 'mod+shift+z'];

/** A sheet with a transport of its own lets play and undo through. */
const sheetTaking = event =>
  document.querySelector(
    TRANSPORT_CHORDS.includes(chordOf(event))
      ? '[aria-modal="true"]:not(:has([role="toolbar"]))'
      : '[aria-modal="true"]',
  );

/** Text fields and sheets keep their keys, and a focused slider its arrows. */
export const isTaken = event =>
  event.target.closest('input, textarea') ||
  sheetTaking(event) ||
  (event.key.startsWith('Arrow') && event.target.closest('[role="slider"]'));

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
