import { Dimensions } from 'react-native';

import { findReactProp } from './findReactProp';

/** Inputs, and each outermost `Text`. A nested `Text` inherits its size. */
const TEXT_SELECTOR = '[dir=auto]:not([data-font-scale])';

function reportFontScale(fontScale) {
  // react-native-web creates a new object, with a `fontScale` of 1, on every resize.
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);
}

function getMultiplier(element, fontScale) {
  if (findReactProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, findReactProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function scaleText(element, fontScale) {
  const multiplier = getMultiplier(element, fontScale);
  element.dataset.fontScale = multiplier;
  if (multiplier === 1) return;
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
}

/**
 * Shows text as a phone does whose text size setting is `fontScale`: `fontSize` and `lineHeight` are
 * multiplied, up to `maxFontSizeMultiplier`, unless `allowFontScaling` is false.
 */
export function emulateFontScale(fontScale) {
  reportFontScale(fontScale);
  new MutationObserver(() =>
    document.querySelectorAll(TEXT_SELECTOR).forEach((element) => scaleText(element, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
}
