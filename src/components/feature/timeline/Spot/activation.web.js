/** A click from a keyboard or a screen reader is the browser's own, and names no pointer. */
export const activation = onActivate => ({
  onClick: ({nativeEvent: {isTrusted, detail, pointerType}}) =>
    isTrusted && detail === 0 && !pointerType && onActivate(),
});
