import { useGetConversationCountsQuery } from '../redux/endpoints/conversations';

const selectFromResult = ({ data }) => ({ ...data });

/** The fields of ConversationCounts, each undefined until they have loaded. */
export function useConversationCounts() {
  return useGetConversationCountsQuery(undefined, { selectFromResult });
}
