import {useEffect, useEffectEvent} from 'react';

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

/** Text fields and sheets keep their keys, and a focused slider its arrows. */
const isTaken = ({target, key}) =>
  target.closest('input, textarea') ||
  document.querySelector('[aria-modal="true"]') ||
  (key.startsWith('Arrow') && target.closest('[role="slider"]'));

/**
 * Takes handlers by chord, such as `space`, `delete` or `mod+shift+z`, where `mod` is Ctrl or ⌘.
 * They listen while the caller's screen is on top.
 */
const useShortcuts = handlers => {
  const onKeyDown = useEffectEvent(event => {
    const handle = handlers[chordOf(event)];
    if (handle && !event.defaultPrevented && !isTaken(event)) {
      event.preventDefault();
      // Otherwise the space bar would also press whichever button was last clicked.
      event.stopPropagation();
      if (!(event.repeat && event.key === ' ')) {
        handle();
      }
    }
  });
  useEffect(() => {
    const listener = event => onKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
};

export default useShortcuts;
