/** A click that no pointer made has a count of 0. */
export const activation = onActivate => ({
  onClick: ({detail}) => detail === 0 && onActivate(),
});
