import { useCallback } from 'react';

import { useToast } from './useToast';

/**
 * Returns `reportResult(request, successMessage?)`, which awaits a triggered mutation, shows its
 * error or `successMessage` as a toast, and resolves to whether it succeeded.
 */
export function useMutationFeedback() {
  const { showError, showToast } = useToast();
  return useCallback(
    async (request, successMessage) => {
      const { error } = await request;
      if (error) {
        showError(error);
      } else if (successMessage) {
        showToast(successMessage);
      }
      return !error;
    },
    [showError, showToast],
  );
}
