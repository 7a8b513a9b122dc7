/**
 * Builds screen states that share `defaults`. Each is reached by calling the
 * dev `control` (`[name, ...args]`), then `open`, then `act`, and by waiting
 * for `expectedText`.
 */
export function defineStates(defaults, definitions) {
  return definitions.map(definition => {
    const { control, open, act, expectedText, ...state } = {
      ...defaults,
      ...definition,
    };
    return {
      ...state,
      async reach(preview) {
        if (control) {
          await preview.callControl(...control);
        }
        await open?.(preview);
        await act?.(preview);
        await preview.waitForText(expectedText);
      },
    };
  });
}

/** Returns a step that presses the buttons `names` in order. */
export function createPresses(...names) {
  return async ({ pressControl }) => {
    for (const name of names) {
      await pressControl(name);
    }
  };
}
