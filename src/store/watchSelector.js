/** Calls `listener(value)` each time the selector's result changes. Returns the unsubscribe. */
export function watchSelector(store, selector, listener) {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
