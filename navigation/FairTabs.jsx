import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import FairTabBar from '../components/Fair/FairTabBar';
import { ROUTES } from '../constants/routes';
import { FairIdContext } from '../hooks/fair/useFairId';
import useFairPrefetch from '../hooks/fair/useFairPrefetch';
import useFairSubscription from '../hooks/live/useFairSubscription';
import EmployerListScreen from '../screens/EmployerListScreen';
import FloorPlanScreen from '../screens/FloorPlanScreen';
import MyDayScreen from '../screens/MyDayScreen';
import NotesScreen from '../screens/NotesScreen';
import TipsScreen from '../screens/TipsScreen';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = {
  [ROUTES.employerList]: 'business',
  [ROUTES.floorPlan]: 'map',
  [ROUTES.myDay]: 'calendar',
  [ROUTES.tips]: 'bulb',
  [ROUTES.notes]: 'document-text',
};

export default function FairTabs({ route }) {
  const { fairId } = route.params;
  useFairPrefetch(fairId);
  useFairSubscription(fairId);

  return (
    <FairIdContext value={fairId}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FairTabBar {...props} iconsByRouteName={TAB_ICONS} />}
      >
        <Tabs.Group navigationKey={fairId}>
          <Tabs.Screen name={ROUTES.employerList} component={EmployerListScreen} />
          <Tabs.Screen name={ROUTES.floorPlan} component={FloorPlanScreen} />
          <Tabs.Screen name={ROUTES.myDay} component={MyDayScreen} />
          <Tabs.Screen name={ROUTES.tips} component={TipsScreen} />
          <Tabs.Screen name={ROUTES.notes} component={NotesScreen} />
        </Tabs.Group>
      </Tabs.Navigator>
    </FairIdContext>
  );
}
