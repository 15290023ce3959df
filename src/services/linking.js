import * as Linking from 'expo-linking';

export function createLinking() {
  let listener = null;
  let pendingUrl = null;

  function deliverUrl(url) {
    pendingUrl = listener ? null : url;
    listener?.(url);
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  Linking.getInitialURL().then((url) => url && deliverUrl(url));

  return {
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),

    /** Reports each link once. One that arrives before sign-in waits for the subscriber. */
    subscribe(nextListener) {
      listener = nextListener;
      if (pendingUrl) {
        deliverUrl(pendingUrl);
      }
      return () => {
        listener = null;
      };
    },
  };
}
