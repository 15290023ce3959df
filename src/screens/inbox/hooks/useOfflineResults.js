import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { searchOffline } from '../../../redux/offlineSearch';

/** While offline, answers a list that was never fetched from the conversations on the phone. */
export function useOfflineResults(listArgs, query) {
  const dispatch = useDispatch();
  const isNeeded = !useIsOnline() && !query.currentData;
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (isNeeded) {
      dispatch(searchOffline(listArgs)).then((items) => setResult({ listArgs, items }));
    }
  }, [dispatch, isNeeded, listArgs]);

  return isNeeded && result?.listArgs === listArgs ? result.items : undefined;
}
