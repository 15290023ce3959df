const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 5;

/**
 * Reads up to 500 items of a paged list, outside the query cache. `isComplete` is false when the
 * list is longer or a request failed.
 */
export async function fetchPages(apiClient, { url, params }) {
  const items = [];
  let cursor = null;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await apiClient
      .sendRequest({ url, params: { ...params, cursor, limit: PAGE_SIZE } })
      .catch(() => null);
    if (!page) {
      break;
    }
    items.push(...page.items);
    cursor = page.nextCursor;
    if (!cursor) {
      return { items, isComplete: true };
    }
  }
  return { items, isComplete: false };
}
