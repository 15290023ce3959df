import { createSlice } from '@reduxjs/toolkit';

const MAX_PRESENTED_IDS = 500;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { openConversationId: null, presentedIds: [] },
  reducers: {
    openConversationChanged(state, { payload }) {
      state.openConversationId = payload;
    },
    notificationsPresented(state, { payload: ids }) {
      state.presentedIds = [...new Set([...ids, ...state.presentedIds])].slice(
        0,
        MAX_PRESENTED_IDS,
      );
    },
  },
  selectors: {
    selectOpenConversationId: (state) => state.openConversationId,
    selectPresentedIds: (state) => state.presentedIds,
  },
});

export const { openConversationChanged, notificationsPresented } = notificationsSlice.actions;
export const { selectOpenConversationId, selectPresentedIds } = notificationsSlice.selectors;
