/**
 * Runs in the page. Scales text as a phone's accessibility setting does.
 * react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so
 * they are read from the React tree.
 */
export function applyFontScale(fontScale) {
  function getEffectiveScale(element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) {
        return 1;
      }
      if (props.maxFontSizeMultiplier) {
        return Math.min(fontScale, props.maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  const elements = document.querySelectorAll(
    '#app :is([dir=auto], [dir=auto] span, input, textarea)',
  );
  for (const element of elements) {
    element.unscaledStyle ??= {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    Object.assign(element.style, element.unscaledStyle);
  }
  const updates = [...elements].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getEffectiveScale(element);
    return {
      element,
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  for (const { element, ...style } of updates) {
    Object.assign(element.style, style);
  }
}
