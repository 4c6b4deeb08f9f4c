import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { trackConnectivity } from '../services/offline/connectivity';
import { createRuntime } from '../services/runtime';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export default function useLaunch(deviceServices) {
  const [runtime, setRuntime] = useState(null);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    createRuntime(deviceServices).then(setRuntime);
    return trackConnectivity(deviceServices);
  }, [deviceServices]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { runtime, isReady };
}
