/** A click from a keyboard or a screen reader has a count of 0. */
export const activation = onActivate => ({
  onClick: ({detail, isTrusted}) => isTrusted && detail === 0 && onActivate(),
});
