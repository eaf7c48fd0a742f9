import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@yukgak/domain/markets';

import type { ColorMode, ColorScheme } from '../theme/colors';
import type { TextSize } from '../theme/typography';
import { useAppSelector } from './hooks';

export interface Preferences {
  textSize: TextSize;
  colorMode: ColorMode;
  appearance: ColorScheme | 'system';
  language: Language | 'system';
}

const initialState: Preferences = {
  textSize: 'M',
  colorMode: 'kr',
  appearance: 'system',
  language: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export function usePreferences(): Preferences {
  return useAppSelector((state) => state.preferences);
}
