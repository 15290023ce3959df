import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'tokens';
// A refresh that completes just after the screen locks must still be able to store its tokens.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  /** @returns {Promise<{accessToken: string, refreshToken: string} | null>} */
  load: async () => JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)),
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
