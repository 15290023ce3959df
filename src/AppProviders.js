import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { PortalHost, ToastHost } from './components';
import { i18n } from './i18n';
import { networkChanged } from './redux/connectionSlice';
import { ServicesContext } from './services/ServicesContext';
import { colors } from './theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** Every context that a screen needs. Other props go to the NavigationContainer. */
export function AppProviders({ services, store, children, ...navigationProps }) {
  useEffect(
    () => services.network.subscribe((hasNetwork) => store.dispatch(networkChanged(hasNetwork))),
    [services, store],
  );

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <NavigationContainer
                  theme={NAVIGATION_THEME}
                  direction={services.layoutDirection.getDirection()}
                  {...navigationProps}
                >
                  <PortalHost>{children}</PortalHost>
                  <ToastHost />
                </NavigationContainer>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
