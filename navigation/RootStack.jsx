import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import useAccount from '../hooks/useAccount';
import FairTabs from './FairTabs';
import { getStackScreens } from './stackScreens';

const Stack = createNativeStackNavigator();

export default function RootStack() {
  const { user } = useAccount();

  return (
    <Stack.Navigator initialRouteName={ROUTES.home} screenOptions={{ headerShown: false }}>
      {Object.entries(getStackScreens(user)).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      <Stack.Screen name={ROUTES.fairHome} component={FairTabs} />
    </Stack.Navigator>
  );
}
