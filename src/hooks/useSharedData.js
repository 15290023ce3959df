import { useSelector } from 'react-redux';

import { sharedApi } from '../redux/endpoints/shared';

// These hooks only read the cache, which the signed-in navigator keeps filled, so they are cheap
// enough for list rows. A screen that needs loading and error states uses the query hooks.

const NO_ITEMS = [];

function createDataSelector(endpointName, fallback) {
  const selectQuery = sharedApi.endpoints[endpointName].select();
  return (state) => selectQuery(state).data ?? fallback;
}

const selectOrganization = createDataSelector('getOrganization');
const selectUsers = createDataSelector('listUsers', NO_ITEMS);
const selectChannels = createDataSelector('listChannels', NO_ITEMS);
const selectStages = createDataSelector('listStages', NO_ITEMS);
const selectCurrencies = createDataSelector('listCurrencies', NO_ITEMS);

/**
 * Undefined until it has loaded.
 *
 * @returns {import('../api/schema').components['schemas']['Organization'] | undefined}
 */
export const useOrganization = () => useSelector(selectOrganization);
/**
 * Deactivated users are included.
 *
 * @returns {import('../api/schema').components['schemas']['User'][]}
 */
export const useUsers = () => useSelector(selectUsers);
/** @returns {import('../api/schema').components['schemas']['Channel'][]} */
export const useChannels = () => useSelector(selectChannels);
/** @returns {import('../api/schema').components['schemas']['Stage'][]} */
export const useStages = () => useSelector(selectStages);
/** @returns {import('../api/schema').components['schemas']['Currency'][]} */
export const useCurrencies = () => useSelector(selectCurrencies);

/** @returns {import('../api/schema').components['schemas']['User'] | undefined} */
export function useUser(userId) {
  return useSelector((state) => selectUsers(state).find(({ id }) => id === userId));
}

/** @returns {import('../api/schema').components['schemas']['Channel'] | undefined} */
export function useChannel(channelId) {
  return useSelector((state) => selectChannels(state).find(({ id }) => id === channelId));
}
