import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

export default {
  openWebsite: (url) => openBrowserAsync(url),
  openSettings: () => Linking.openSettings(),
  shareText: (text) => Share.share({ message: text }),
};
