import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** A view that is still sliding in cannot take focus. */
export const FOCUS_DELAY_MS = 350;

/** Moves keyboard and screen-reader focus to the view whenever `subject` becomes something new. */
export function useFocusOnShow(subject: string | null): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (subject === null) return;
    const timer = setTimeout(() => {
      if (!ref.current) return;
      ref.current.focus();
      AccessibilityInfo.sendAccessibilityEvent?.(ref.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return ref;
}
