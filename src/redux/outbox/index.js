import { createSlice } from '@reduxjs/toolkit';

const outboxSlice = createSlice({ name: 'outbox', initialState: { items: [] }, reducers: {} });

export const outboxReducer = outboxSlice.reducer;

/** The number of messages that a sign-out would discard. */
export const selectUnsentCount = (state) => state.outbox.items.length;
