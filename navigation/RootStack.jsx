import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import useAccount from '../hooks/account/useAccount';
import FairTabs from './FairTabs';
import { getStackScreens } from './stackScreens';

const Stack = createNativeStackNavigator();
// iOS 26 goes back on a swipe anywhere by default, which competes with panning the floor plan.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function RootStack() {
  const { user } = useAccount();

  return (
    <Stack.Navigator initialRouteName={ROUTES.home} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(getStackScreens(user)).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      <Stack.Screen name={ROUTES.fairHome} component={FairTabs} />
    </Stack.Navigator>
  );
}
