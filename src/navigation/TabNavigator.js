import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { hasRole, useCurrentUser } from '../hooks/useCurrentUser';
import { routes } from './routes';
import { renderErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { useExternalNavigation } from './useExternalNavigation';
import { useOpenConversationTracking } from './useOpenConversationTracking';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const getRootScreen = (tabName) => routes.find(({ name }) => name === tabName)?.component;

function TabStack({ route }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderErrorBoundary}>
      <Stack.Screen name={`${route.name}Root`} component={getRootScreen(route.name)} />
    </Stack.Navigator>
  );
}

export function TabNavigator({ navigation }) {
  const user = useCurrentUser();
  useOpenConversationTracking();
  useExternalNavigation(navigation);
  const tabs = TABS.filter(({ minimumRole = 'agent' }) => hasRole(user, minimumRole));
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
