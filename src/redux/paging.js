/** The `infiniteQueryOptions` of a `{items, nextCursor}` list. Send `pageParam` as `cursor`. */
export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
};

/** The `transformResponse` of a list that the server sends in one page. */
export function getListItems(list) {
  return list.items;
}

/** The items of all pages. An item that moved between two page requests is listed once. */
export function getPageItems({ pages }) {
  const itemsById = new Map();
  pages.flatMap(getListItems).forEach((item) => {
    if (!itemsById.has(item.id)) {
      itemsById.set(item.id, item);
    }
  });
  return [...itemsById.values()];
}

/** Removes the item with `id` from the Immer draft of an infinite query. */
export function removePageItem({ pages }, id) {
  pages.forEach(({ items }) => {
    const index = items.findIndex((item) => item.id === id);
    if (index !== -1) {
      items.splice(index, 1);
    }
  });
}

/**
 * Puts `item` at its position by `compareItems` in the Immer draft of an infinite query. An item
 * that sorts after the loaded pages is left for the page that will bring it.
 */
export function upsertPageItem(data, item, compareItems) {
  const lastPage = data.pages.at(-1);
  const lastItem = data.pages.findLast(({ items }) => items.length > 0)?.items.at(-1);
  const isInLoadedRange = !lastPage.nextCursor || !lastItem || compareItems(item, lastItem) <= 0;
  removePageItem(data, item.id);
  if (!isInLoadedRange) {
    return;
  }
  const sortsAfterItem = (other) => compareItems(item, other) < 0;
  const { items } = data.pages.find((page) => page.items.some(sortsAfterItem)) ?? lastPage;
  const index = items.findIndex(sortsAfterItem);
  items.splice(index === -1 ? items.length : index, 0, item);
}
