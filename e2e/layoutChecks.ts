// Each function runs in the page, so none may refer to anything outside itself.

/** Emulates a phone's text size of 200%, honouring each element's React Native scaling props. */
export function doubleTextSize() {
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }

  for (const element of document.querySelectorAll(
    ':is([dir=auto], [dir=auto] span, input):not([data-scaled])',
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
    element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
  }
}

/** Text that extends beyond the window, or beyond a box that paints or clips it. */
export function findClippedText() {
  const TOLERANCE = 2;

  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
    const { left, right } = (isEllipsized ? element : range).getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();

    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { backgroundColor, overflowX, overflowY } = getComputedStyle(ancestor);
      if (backgroundColor === 'rgba(0, 0, 0, 0)' && overflowY === 'visible') continue;
      if (overflowX === 'auto') return false;
      const box = ancestor.getBoundingClientRect();
      if (left < box.left - TOLERANCE || right > box.right + TOLERANCE) return true;
      if (overflowY === 'auto') return false;
      if (top < box.top - TOLERANCE || bottom > box.bottom + TOLERANCE) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('div[dir=auto], h1[dir=auto]')]
    .filter(
      (element) => element.checkVisibility() && element.textContent !== '' && isClipped(element),
    )
    .map((element) => element.textContent);
}

export function findSmallTargets() {
  const selector =
    'button, input, textarea, [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return [...document.querySelectorAll(`:is(${selector}):not(#panel-handle)`)]
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}
