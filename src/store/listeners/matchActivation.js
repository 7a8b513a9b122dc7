/** A listener predicate that matches when any selector gets a new truthy result. */
export function matchActivation(...selectors) {
  return (action, state, previousState) =>
    selectors.some(
      selector =>
        selector(state) && selector(state) !== selector(previousState),
    );
}
