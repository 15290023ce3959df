import { signedIn, signedOut } from './sessionSlice';

/**
 * Ties a slice of unsent work, whose state has a `userId`, to its author. The state is cleared when
 * they sign out or someone else signs in, and waits for them after a forced sign-out.
 */
export function addUserScopeCases(builder, initialState) {
  builder
    .addCase(signedIn, (state, { payload: user }) =>
      state.userId === user.id ? state : { ...initialState, userId: user.id },
    )
    .addCase(signedOut, (state, { payload }) => (payload.isForced ? state : initialState));
}
