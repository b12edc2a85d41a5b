import { AxeBuilder } from '@axe-core/playwright';

import { MIN_TOUCH_SIZE } from '../../theme/metrics';

/** The axe rules that also hold on a phone. The others concern HTML documents and keyboards. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

/** Runs in the page. Returns a message for each control that lacks a role, is inside another or is under `minSize`. */
function listControlViolations(minSize) {
  const controlSelector = 'button, input, textarea, [tabindex="0"], [role=slider]';

  function getTouchSize(element) {
    const hitSlop = window.findReactProp(element, 'hitSlop') ?? 0;
    const getSlop = (side) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0));
    return [
      element.offsetWidth + getSlop('left') + getSlop('right'),
      element.offsetHeight + getSlop('top') + getSlop('bottom'),
    ];
  }

  function listViolations(element) {
    const name = element.ariaLabel ?? element.textContent;
    const size = getTouchSize(element);
    // WCAG exempts a link inside a sentence. An element that takes no touches only labels what the user drew.
    const { display, pointerEvents } = getComputedStyle(element);
    const isExempt = display === 'inline' || pointerEvents === 'none';
    return [
      element.matches('div:not([role])') && `missing-role: "${name}"`,
      element.parentElement.closest(controlSelector) && `nested-control: "${name}"`,
      !isExempt && Math.min(...size) < minSize && `touch-target: "${name}" is ${size.join(' × ')}`,
    ].filter(Boolean);
  }

  return [...document.querySelectorAll(controlSelector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => window.findReactProp(element, 'accessible') !== false)
    .flatMap(listViolations);
}

/** Returns a message for each missing label or role, low contrast and small touch target in `page`. */
export async function listAccessibilityViolations(page) {
  // Frames hold the user's PDF, which is not the app's to fix.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: AXE_RULES, iframes: false, resultTypes: ['violations'] })
    .exclude('[aria-hidden=true], [readonly]')
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.replace(/ class=".*?"/g, '')}`),
    ),
    ...(await page.evaluate(listControlViolations, MIN_TOUCH_SIZE)),
  ];
}
