import { createSlice } from '@reduxjs/toolkit';

/** The most IDs that one acknowledgement takes. */
export const MAX_BATCH_SIZE = 500;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { openConversationId: null, presentedIds: [] },
  reducers: {
    openConversationChanged(state, { payload }) {
      state.openConversationId = payload;
    },
    notificationsPresented(state, { payload: ids }) {
      state.presentedIds = [...new Set([...ids, ...state.presentedIds])].slice(0, MAX_BATCH_SIZE);
    },
  },
  selectors: {
    selectOpenConversationId: (state) => state.openConversationId,
    selectPresentedIds: (state) => state.presentedIds,
  },
});

export const { openConversationChanged, notificationsPresented } = notificationsSlice.actions;
export const { selectOpenConversationId, selectPresentedIds } = notificationsSlice.selectors;
