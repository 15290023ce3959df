import { useToast } from '../../../hooks/useToast';

/**
 * Returns `awaitRequest(request, successMessage?)`, which takes the result of a mutation trigger,
 * shows its outcome in a toast, and resolves with whether it succeeded.
 */
export function useRequestFeedback() {
  const { showError, showToast } = useToast();

  return async function awaitRequest(request, successMessage) {
    const { error } = await request;
    if (error) {
      showError(error);
    } else if (successMessage) {
      showToast(successMessage);
    }
    return !error;
  };
}
