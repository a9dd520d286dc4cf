// Both functions are serialised and run in the page, so they cannot reference module scope.

/** Simulates a 200% system font scale, which react-native-web ignores. */
export function doubleTextSize() {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):\s*([\d.]+)px/g,
      (_match, property, size) => `${property}:${2 * Number(size)}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

/** Returns the text that extends beyond an ancestor's box and cannot be scrolled into view. */
export function findClippedText() {
  const TOLERANCE_PX = 1;

  function isClipped(textNode: Node) {
    const range = document.createRange();
    // Measured word by word, because a space at a line break can hang outside the box.
    const wordBoxes = [...textNode.textContent!.matchAll(/\S+/g)].map((word) => {
      range.setStart(textNode, word.index);
      range.setEnd(textNode, word.index + word[0].length);
      return range.getBoundingClientRect();
    });
    const left = Math.min(...wordBoxes.map((box) => box.left));
    const right = Math.max(...wordBoxes.map((box) => box.right));
    const { top, bottom } = textNode.parentElement!.getBoundingClientRect();

    let canScrollX = false;
    let canScrollY = false;
    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(element);
      if (display === 'contents') continue;
      canScrollX ||= overflowX === 'auto';
      canScrollY ||= overflowY === 'auto';
      const box = element.getBoundingClientRect();
      if (!canScrollX && Math.max(box.left - left, right - box.right) > TOLERANCE_PX) return true;
      if (!canScrollY && Math.max(box.top - top, bottom - box.bottom) > TOLERANCE_PX) return true;
    }
    return false;
  }

  return [
    ...document.querySelectorAll(
      '[role="main"] :not([aria-hidden="true"], [aria-hidden="true"] *)',
    ),
  ]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && isClipped(node))
    .map((node) => node.textContent);
}
