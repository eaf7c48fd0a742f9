import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { useAppSelector } from './hooks';

export interface ConnectivityState {
  isOnline: boolean;
}

const initialState: ConnectivityState = { isOnline: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
});

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}
