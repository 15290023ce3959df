import { createSlice } from '@reduxjs/toolkit';

import { realtimeConnected } from './listeners';
import { signedIn } from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isForeground: true },
  reducers: {
    networkChanged(state, { payload }) {
      state.hasNetwork = payload;
    },
    reachabilityChanged(state, { payload }) {
      state.isServerReachable = payload;
    },
    foregroundChanged(state, { payload }) {
      state.isForeground = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(realtimeConnected, (state) => {
        state.hasNetwork = true;
        state.isServerReachable = true;
      })
      .addCase(signedIn, () => connectionSlice.getInitialState());
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { networkChanged, reachabilityChanged, foregroundChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsForeground } = connectionSlice.selectors;
