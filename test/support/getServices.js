/** Returns the services that `store` passes to its thunks. */
export function getServices(store) {
  return store.dispatch((dispatch, getState, services) => services);
}
