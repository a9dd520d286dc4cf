import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceText(text: string): void {
  // VoiceOver interrupts the current announcement unless the new one is queued.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` `delayMs` after it appears or changes, unless its screen is covered. */
export function useAnnouncement(text: string | null, delayMs = 0): void {
  // Undefined for a toast, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!text) return;
    const timeout = setTimeout(() => {
      if (!navigation || navigation.isFocused()) announceText(text);
    }, delayMs);
    return () => clearTimeout(timeout);
  }, [text, delayMs, navigation]);
}
