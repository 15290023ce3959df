import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast, showToast } from '../redux/toastSlice';

/** `showToast(message, tone?)` with tone `success` or `error`, and `showError(apiError)`. */
export function useToast() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      showToast: (message, tone) => void dispatch(showToast(message, tone)),
      showError: (error) => void dispatch(showErrorToast(error)),
    }),
    [dispatch],
  );
}
