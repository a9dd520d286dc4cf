/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused child, which displaces a
 * sheet that is still sliding in. A native view never does.
 */
export function preventClippedScroll(): void {
  const resetScroll = ({ target }: Event): void => {
    if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTop = 0;
    }
  };
  document.addEventListener('scroll', resetScroll, { capture: true });
}
