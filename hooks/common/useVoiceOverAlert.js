import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new non-empty `message` on iOS, which does not implement `aria-live`. */
export default function useVoiceOverAlert(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
