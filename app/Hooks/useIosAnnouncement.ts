import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announced and still mounted. Each card of a list can show the same message. */
const announcedMessages = new Set<string>();

/** Announces `message` when it appears or changes on the focused screen. iOS ignores `aria-live`. */
export function useIosAnnouncement(message: string | undefined): void {
  // Undefined in a sheet, which renders outside its screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (Platform.OS !== 'ios' || !message) return;
    if (navigation?.isFocused() === false || announcedMessages.has(message)) return;
    announcedMessages.add(message);
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    return () => void announcedMessages.delete(message);
  }, [message, navigation]);
}
