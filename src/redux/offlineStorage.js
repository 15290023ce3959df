// Android cannot read back a value over about 2 MB, and holds 6 MB in all, the outbox included.
const MAX_ENTRY_BYTES = 1_000_000;
export const MAX_TOTAL_BYTES = 4_000_000;

const KEY_PREFIX = 'cache:';
const INDEX_KEY = 'cache-index';

/** Serializes `data`, dropping the last pages of an infinite query until it fits. */
function serializeEntry(data) {
  const value = JSON.stringify(data);
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount <= MAX_ENTRY_BYTES) {
    return { value, byteCount };
  }
  return data.pages?.length > 1 ? serializeEntry(limitPages(data, data.pages.length - 1)) : null;
}

export function limitPages(data, pageCount) {
  return data?.pages
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
}

/** The oldest entry of the group that takes the most space, so threads never evict the inbox. */
function findEvictionCandidate(index) {
  const bytesByGroup = {};
  index.forEach(({ group, byteCount }) => {
    bytesByGroup[group] = (bytesByGroup[group] ?? 0) + byteCount;
  });
  const largestByteCount = Math.max(...Object.values(bytesByGroup));
  return index.find(({ group }) => bytesByGroup[group] === largestByteCount);
}

/** Returns `index`, oldest first, with `entry` added and within the limits. */
function addToIndex(index, entry, maxEntries) {
  let nextIndex = [...index.filter(({ key }) => key !== entry.key), entry];
  const excess = nextIndex.filter(({ group }) => group === entry.group).slice(0, -maxEntries);
  nextIndex = nextIndex.filter((other) => !excess.includes(other));
  while (nextIndex.reduce((sum, { byteCount }) => sum + byteCount, 0) > MAX_TOTAL_BYTES) {
    const evicted = findEvictionCandidate(nextIndex);
    nextIndex = nextIndex.filter((other) => other !== evicted);
  }
  return nextIndex;
}

/** A bounded cache in `storage`, with one storage key for each entry. */
export function createOfflineStorage(storage) {
  let queue = Promise.resolve();

  // Operations run in order. The cache is only a copy, so a failed operation counts as a miss.
  function enqueueOperation(operation) {
    queue = queue.then(operation).catch(() => undefined);
    return queue;
  }

  async function readEntry(key) {
    const value = await storage.getItem(KEY_PREFIX + key);
    return value === null ? undefined : JSON.parse(value);
  }

  async function readIndex() {
    return JSON.parse(await storage.getItem(INDEX_KEY)) ?? [];
  }

  async function readGroup(group) {
    const entries = (await readIndex()).filter((entry) => entry.group === group);
    const values = await Promise.all(entries.map(({ key }) => readEntry(key)));
    return values.filter(Boolean);
  }

  async function writeEntry({ key, group, maxEntries, data }) {
    const serialized = serializeEntry(data);
    if (!serialized) {
      return;
    }
    const index = await readIndex();
    const nextIndex = addToIndex(
      index,
      { key, group, byteCount: serialized.byteCount },
      maxEntries,
    );
    const evicted = index.filter((entry) => entry.key !== key && !nextIndex.includes(entry));
    await Promise.all(evicted.map((entry) => storage.removeItem(KEY_PREFIX + entry.key)));
    await storage.setItem(INDEX_KEY, JSON.stringify(nextIndex));
    await storage.setItem(KEY_PREFIX + key, serialized.value);
  }

  async function clearEntries() {
    const keys = await storage.getAllKeys();
    await storage.multiRemove([INDEX_KEY, ...keys.filter((key) => key.startsWith(KEY_PREFIX))]);
  }

  return {
    readEntry: (key) => enqueueOperation(() => readEntry(key)),
    readGroup: async (group) => (await enqueueOperation(() => readGroup(group))) ?? [],
    writeEntry: (entry) => enqueueOperation(() => writeEntry(entry)),
    removeEntry: (key) => enqueueOperation(() => storage.removeItem(KEY_PREFIX + key)),
    clearEntries: () => enqueueOperation(clearEntries),
  };
}
