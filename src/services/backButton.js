import { BackHandler } from 'react-native';

export const backButton = {
  /** Sends Android's back button to `listener`, and not to the navigator, until unsubscribed. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
