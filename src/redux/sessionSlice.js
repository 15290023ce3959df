import { createSlice } from '@reduxjs/toolkit';

/** The signed-in user. The tokens stay in the keychain and never enter the store. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, wasSignOutForced: false },
  reducers: {
    signedIn: (_state, { payload: user }) => ({ user, wasSignOutForced: false }),
    /** `payload.isForced` is true when the server, and not the user, ended the session. */
    signedOut: (_state, { payload }) => ({ user: null, wasSignOutForced: payload.isForced }),
    userReceived(state, { payload: user }) {
      if (state.user?.id === user.id) {
        Object.assign(state.user, user);
      }
    },
  },
  selectors: {
    /** @returns {import('../api/schema').components['schemas']['User'] | null} */
    selectCurrentUser: (state) => state.user,
    selectWasSignOutForced: (state) => state.wasSignOutForced,
  },
});

export const { signedIn, signedOut, userReceived } = sessionSlice.actions;
export const { selectCurrentUser, selectWasSignOutForced } = sessionSlice.selectors;
