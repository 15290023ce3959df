import { useMemo } from 'react';

import { isConnectionError } from '../../../api/apiError';
import { matchesSearch, toLatinDigits } from '../../../format';
import { useListContactsInfiniteQuery } from '../../../redux/endpoints/contacts';
import { getPageItems } from '../../../redux/paging';

function matchesContact(searchText, { displayName, company, title, email, phone }) {
  // A stored number is E.164: it has no separators and no leading zeros.
  const phoneText = toLatinDigits(searchText).replace(/^0+|[\s()-]/g, '');
  return (
    matchesSearch(searchText, [displayName, company, title, email]) ||
    (phoneText !== '' && phone.includes(phoneText))
  );
}

/** The server's matches as `query`, and as `items` the stored ones while it cannot be reached. */
export function useContactSearch(searchText) {
  const query = useListContactsInfiniteQuery({ q: searchText || undefined });
  const { currentData: storedPages } = useListContactsInfiniteQuery({});
  const isUnreachable = !query.currentData && isConnectionError(query.error);
  const items = useMemo(
    () =>
      isUnreachable && storedPages
        ? getPageItems(storedPages).filter((contact) => matchesContact(searchText, contact))
        : undefined,
    [isUnreachable, searchText, storedPages],
  );
  return { query, items };
}
