import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, Linking, Share } from 'react-native';

export default {
  openWebsite: (url) => openBrowserAsync(url),
  openSettings: () => Linking.openSettings(),
  focusScreenReader: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  shareText: (text) => Share.share({ message: text }),
};
