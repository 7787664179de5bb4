import {useRef, useState} from 'react';
import {formatValue} from '../music/params/formatValue';
import {nudge} from '../music/params/nudge';
import {travelToValue, valueToTravel} from '../music/params/spec';
import {newId} from '../utils/newId';

const DOUBLE_TAP_MS = 400;
/** A touch that covers less travel than this is a tap. */
const TAP_TRAVEL = 0.015;

const STEPS = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
  PageUp: 10,
  PageDown: -10,
  increment: 1,
  decrement: -1,
};

/**
 * What knobs, faders and sliders have in common: a touch is one gesture, a double tap resets, keys
 * nudge, and Enter asks for a typed value.
 *
 * A gesture calls `onBegin(gestureId)`, then `onChange(value, gestureId)`, then `onEnd()`.
 */
const useValueControl = ({
  spec,
  value,
  label = spec.name,
  accessibilityLabel = label,
  onBegin,
  onChange,
  onEnd,
}) => {
  const [isHeld, setHeld] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const touch = useRef(null);
  const lastTap = useRef(null);

  const hold = () => {
    const isSecondTap = Date.now() - lastTap.current?.atMs < DOUBLE_TAP_MS;
    const gestureId = isSecondTap ? lastTap.current.gestureId : newId();
    touch.current = {gestureId, isSecondTap, isTap: true, firstTravel: null};
    setHeld(true);
    onBegin?.(gestureId);
  };

  const moveTo = travel => {
    const held = touch.current;
    if (held) {
      held.firstTravel ??= travel;
      held.isTap &&= Math.abs(travel - held.firstTravel) < TAP_TRAVEL;
      onChange(travelToValue(travel, spec), held.gestureId);
    }
  };

  const release = ({mayBeTap = true} = {}) => {
    if (!touch.current) {
      return;
    }
    const {gestureId, isSecondTap} = touch.current;
    const isTap = mayBeTap && touch.current.isTap;
    if (isTap && isSecondTap) {
      onChange(spec.defaultValue, gestureId);
    }
    lastTap.current =
      isTap && !isSecondTap ? {gestureId, atMs: Date.now()} : null;
    touch.current = null;
    setHeld(false);
    onEnd?.();
  };

  const set = nextValue => {
    release({mayBeTap: false});
    const gestureId = newId();
    onBegin?.(gestureId);
    onChange(nextValue, gestureId);
    onEnd?.();
  };

  /** Takes a key's name or a screen reader's action, and tells whether it means anything here. */
  const obey = command => {
    if (command in STEPS) {
      set(nudge(value, STEPS[command], spec));
    } else if (command === 'Enter' || command === 'activate') {
      setTyping(true);
    } else if (command === 'Backspace' || command === 'reset') {
      set(spec.defaultValue);
    } else {
      return false;
    }
    return true;
  };

  const text = formatValue(value, spec);
  const travel = valueToTravel(value, spec);
  return {
    label,
    text,
    travel,
    isHeld,
    hold,
    moveTo,
    release,
    startTyping: () => setTyping(true),
    /** The props of a `ValueSheet` while one should be open, else null. */
    typing: isTyping
      ? {
          title: accessibilityLabel,
          spec,
          value,
          onChange: set,
          onClose: () => setTyping(false),
        }
      : null,
    accessibility: {
      accessible: true,
      role: 'slider',
      tabIndex: 0,
      'aria-label': accessibilityLabel,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': Math.round(travel * 100),
      'aria-valuetext': text,
      accessibilityActions: [
        {name: 'increment'},
        {name: 'decrement'},
        {name: 'activate', label: 'Type a value'},
        {name: 'reset', label: 'Reset'},
      ],
      onAccessibilityAction: ({nativeEvent}) => obey(nativeEvent.actionName),
      onKeyDown: event => {
        if (obey(event.key)) {
          event.preventDefault();
        }
      },
    },
  };
};

export default useValueControl;
