import { useFormat } from '../../../hooks/useFormat';

export function useRangeLabel({ from, to }) {
  const { formatDate } = useFormat();
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}
