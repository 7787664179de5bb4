/**
 * Calls `onChange(value, before)` whenever the selected value changes, and gives the function that
 * stops watching.
 */
export const watchStore = (store, select, onChange) => {
  let latest = select(store.getState());
  return store.subscribe(() => {
    const before = latest;
    latest = select(store.getState());
    if (latest !== before) {
      onChange(latest, before);
    }
  });
};
