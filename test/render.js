import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { useCurrentUser } from '../src/hooks/useCurrentUser';
import { SessionEffects } from '../src/navigation/SessionEffects';
import { createTestStore } from './testStore';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;

/**
 * Renders `navigator` inside the app's providers; `options` are those of createTestStore. Besides
 * that function's result it returns `navigation`, the container's ref, and:
 * - `emit(...events)`, which sends socket events;
 * - `setOnline(isOnline)`, which cuts or restores the network, the server and the socket;
 * - `navigations`, the `{name, params}` of each navigation to a screen that is not rendered.
 */
export async function renderNavigator(navigator, { initialState, ...options } = {}) {
  const context = await createTestStore(options);
  const { store, server, socket, services } = context;
  const navigation = createNavigationContainerRef();
  const navigations = [];
  const view = render(
    <AppProviders
      ref={navigation}
      services={services}
      store={store}
      initialState={initialState}
      onUnhandledAction={({ payload }) =>
        navigations.push({ name: payload?.name, params: payload?.params })
      }
    >
      {navigator}
    </AppProviders>,
  );

  async function openSocket() {
    await act(async () => {});
    if (socket.connections.at(-1)?.isClosed === false) {
      await act(async () => socket.open());
    }
  }

  async function setOnline(isOnline) {
    server.isReachable = isOnline;
    await act(async () => services.network.emit(isOnline));
    await openSocket();
  }

  await openSocket();
  const emit = (...events) => act(async () => socket.emit(...events));
  return { ...context, navigation, navigations, emit, setOnline, unmount: view.unmount };
}

function TestStack({ screens }) {
  const user = useCurrentUser();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={BlankScreen} />
        {user &&
          Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
      {user && <SessionEffects user={user} />}
    </>
  );
}

/**
 * Renders one screen for a signed-in user, with the route `params`, above a blank screen called
 * `Previous`. `screens` adds components by route name. See renderNavigator for the rest.
 */
export function renderScreen(component, { name = 'Tested', params, screens, ...options } = {}) {
  return renderNavigator(<TestStack screens={{ ...screens, [name]: component }} />, {
    initialState: { routes: [{ name: 'Previous' }, { name, params }] },
    ...options,
  });
}
