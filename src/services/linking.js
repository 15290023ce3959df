import * as Linking from 'expo-linking';

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),

  /** Calls `listener(url)` for the link that started the app and for each later one. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    Linking.getInitialURL().then((url) => url && listener(url));
    return () => subscription.remove();
  },
};
