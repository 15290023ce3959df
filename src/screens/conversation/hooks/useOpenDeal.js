import { useListDealsInfiniteQuery } from '../../../redux/endpoints/deals';

/** @returns {import('../../../api/schema').components['schemas']['Deal'] | undefined} */
export function useOpenDeal(conversationId) {
  const { currentData } = useListDealsInfiniteQuery({ conversationId, outcome: 'open' });
  return currentData?.pages[0].items[0];
}
