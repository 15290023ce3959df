import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../redux/sessionSlice';

const ROLE_RANKS = { agent: 0, manager: 1, admin: 2 };

/** @returns {import('../api/schema').components['schemas']['User'] | null} */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}

/**
 * Each role includes the ones below it: agent, manager, admin.
 *
 * @param {import('../api/schema').components['schemas']['User']} user
 */
export function hasRole(user, minimumRole) {
  return ROLE_RANKS[user?.role] >= ROLE_RANKS[minimumRole];
}

export function useHasRole(minimumRole) {
  return useSelector((state) => hasRole(selectCurrentUser(state), minimumRole));
}
