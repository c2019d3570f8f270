/**
 * Runs in the page. Lists the text and controls that stick out sideways from the window or from a
 * box that clips them, and the controls that are too small for a thumb.
 */
export function layoutFaults() {
  const SMALLEST_TARGET = 44;
  const SLACK = 1;
  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const hasText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const nameOf = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);

  function sticksOut(element) {
    const { left, right } = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const isShortened = style.textOverflow === 'ellipsis' || element.matches(CONTROLS);
    if (!isShortened && element.scrollWidth > element.clientWidth + SLACK) return true;
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(box);
      // A table is meant to scroll sideways, and a line that ends in … says that it is cut.
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      if (overflowX === 'visible') continue;
      const edges = box.getBoundingClientRect();
      if (left < edges.left - SLACK || right > edges.right + SLACK) return true;
    }
    return false;
  }

  function isTooSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return element.matches(CONTROLS) && Math.min(width, height) < SMALLEST_TARGET - SLACK / 2;
  }

  const elements = [...document.body.querySelectorAll('*')].filter(
    (element) => (hasText(element) || element.matches(CONTROLS)) && isShown(element),
  );
  const { scrollWidth, clientWidth } = document.documentElement;
  return [
    ...(scrollWidth > clientWidth + SLACK ? ['the page scrolls sideways'] : []),
    ...elements.filter(sticksOut).map((element) => `sticks out: ${nameOf(element)}`),
    ...elements.filter(isTooSmall).map((element) => `too small: ${nameOf(element)}`),
  ];
}
