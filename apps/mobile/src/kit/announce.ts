import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type Role, type ViewProps } from 'react-native';

/** Speaks a text when it appears or changes. Only iOS needs this: elsewhere `aria-live` does it. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** A browser takes these roles as live regions by itself. */
const POLITENESS: Partial<Record<Role, 'polite' | 'assertive'>> = { status: 'polite', alert: 'assertive' };

/**
 * What makes a live region work on Android, where a view that only lays out loses its children, and where `Text`
 * does not know the ARIA name. `Stack` and `Text` apply it.
 */
export function liveRegion({
  role,
  'aria-live': politeness = role && POLITENESS[role],
}: Pick<ViewProps, 'role' | 'aria-live'>):
  Pick<ViewProps, 'collapsable' | 'accessibilityLiveRegion'> | undefined {
  if (Platform.OS !== 'android' || !politeness || politeness === 'off') return undefined;
  return { collapsable: false, accessibilityLiveRegion: politeness };
}
