import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

/**
 * Renders `children(data)` once an RTK Query result has data, and until then a skeleton or the
 * error with Retry. Cached data stays visible when a refetch fails, unless the record is gone.
 */
export function QueryContent({ query, skeleton = <SkeletonCards />, children }) {
  if (query.currentData !== undefined && query.error?.status !== 404) {
    return children(query.currentData);
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
