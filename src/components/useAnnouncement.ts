import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak the defined `parts` on mount and whenever they change. */
export function useAnnouncement(...parts: (string | undefined)[]): void {
  const announcement = parts.filter(Boolean).join('. ');
  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
