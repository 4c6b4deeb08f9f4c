import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import BackgroundTasks from '../components/BackgroundTasks';
import linking from './linking';
import RootStack from './RootStack';

export default function RootNavigation() {
  const { colors, dark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <RootStack />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
