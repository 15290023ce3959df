import { createSlice, nanoid } from '@reduxjs/toolkit';

import { getErrorMessage } from '../i18n/errorMessage';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { current: null },
  reducers: {
    /** An `undoAction` adds an Undo button that dispatches it. */
    showToast: {
      prepare: (message, tone = 'success', undoAction) => ({
        payload: { id: nanoid(), message, tone, undoAction },
      }),
      reducer: (_state, { payload }) => ({ current: payload }),
    },
    toastDismissed: () => ({ current: null }),
  },
  selectors: { selectToast: (state) => state.current },
});

export const { showToast, toastDismissed } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

export function showErrorToast(error) {
  return showToast(getErrorMessage(error), 'error');
}
