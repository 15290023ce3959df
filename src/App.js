import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { applyLocale } from './redux/preferencesSlice';
import { createStore } from './redux/store';
import { fontAssets } from './theme/fonts';

SplashScreen.preventAutoHideAsync();

async function loadStore(services) {
  const store = await createStore(services);
  await store.dispatch(applyLocale());
  return store;
}

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [store, setStore] = useState(null);

  useEffect(() => {
    loadStore(services).then(setStore);
  }, [services]);

  // If a font fails to load, the system font takes its place.
  if (!store || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <AppProviders services={services} store={store} onReady={SplashScreen.hide}>
      <StatusBar style="light" />
      <RootNavigator />
    </AppProviders>
  );
}
