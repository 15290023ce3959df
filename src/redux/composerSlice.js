import { createSlice } from '@reduxjs/toolkit';

const composerSlice = createSlice({ name: 'composer', initialState: {}, reducers: {} });

export const composerReducer = composerSlice.reducer;
