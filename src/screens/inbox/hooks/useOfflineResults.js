import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useListConversationsInfiniteQuery } from '../../../redux/endpoints/conversations';
import { searchOffline } from '../../../redux/offlineSearch';

const SOURCE_OPTIONS = { refetchOnReconnect: false, selectFromResult: () => ({}) };

/** While offline, answers a list that was never fetched from the conversations on the phone. */
export function useOfflineResults(listArgs, query) {
  const dispatch = useDispatch();
  const isNeeded = !useIsOnline() && !query.currentData;
  // Keeps the whole inbox in memory as the source, whichever filter is selected.
  useListConversationsInfiniteQuery({ filter: 'all' }, SOURCE_OPTIONS);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (isNeeded) {
      dispatch(searchOffline(listArgs)).then((items) => setResult({ listArgs, items }));
    }
  }, [dispatch, isNeeded, listArgs]);

  return isNeeded && result?.listArgs === listArgs ? result.items : undefined;
}
