import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { hasRole, useCurrentUser } from '../hooks/useCurrentUser';
import { routes as authRoutes } from '../screens/auth/routes';
import { routes } from './routes';
import { renderErrorBoundary } from './ScreenErrorBoundary';
import { SessionEffects } from './SessionEffects';
import { TabNavigator } from './TabNavigator';
import { getTab } from './tabs';

const Stack = createNativeStackNavigator();

function getStackRoutes(user) {
  if (!user) {
    return authRoutes;
  }
  const detailRoutes = routes.filter(
    ({ name, minimumRole = 'agent' }) => !getTab(name) && hasRole(user, minimumRole),
  );
  return [{ name: 'Tabs', component: TabNavigator }, ...detailRoutes];
}

/** Detail screens open above the tabs, so that every tab reaches them. */
export function RootNavigator() {
  const user = useCurrentUser();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderErrorBoundary}>
        {getStackRoutes(user).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {user && <SessionEffects key={user.id} user={user} />}
    </>
  );
}
