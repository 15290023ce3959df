import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePreviewCampaignQuery } from '../../../redux/endpoints/campaigns';

const DEBOUNCE_MS = 400;

/** The CampaignPreview of `input`. While `isUpdating`, `data` is that of an earlier input. */
export function useCampaignPreview(input) {
  // `input` is a new object on each render, and its JSON is not.
  const serializedInput = JSON.stringify(input);
  const debouncedInput = useDebouncedValue(serializedInput, DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = usePreviewCampaignQuery(JSON.parse(debouncedInput));
  return {
    data: error ? undefined : data,
    error,
    isUpdating: isFetching || serializedInput !== debouncedInput,
    refetch,
  };
}
