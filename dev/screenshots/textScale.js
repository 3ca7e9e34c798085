const LAYOUT_DELAY_MS = 300;

// Runs in the page. react-native-web drops the font scaling props, so they are read from React.
function scaleTextElements(fontScale) {
  const { document, getComputedStyle } = globalThis;
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };
  const getScaledStyle = (element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) => length.replace(/^[\d.]+/, (value) => value * scale);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  };

  const elements = [
    ...document.querySelectorAll("#root :is([dir=auto], [dir=auto] span, input, textarea)"),
  ];
  const styles = elements.map(getScaledStyle);
  // An animation overrides the style without changing what React manages.
  globalThis.textScaleAnimations = elements.map((element, index) =>
    element.animate(styles[index], { fill: "forwards" }),
  );
}

/** Emulates the phone's text size setting for the text that is on the page now. */
export async function setTextScale(page, fontScale) {
  await page.evaluate((value) => {
    for (const animation of globalThis.textScaleAnimations ?? []) animation.cancel();
    globalThis.laurelDev.fontScale.set(value);
  }, fontScale);
  if (fontScale === 1) return;
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(scaleTextElements, fontScale);
}
