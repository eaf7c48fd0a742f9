import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

const MAXIMUM_RECENT_COUNT = 10;

/** The stocks picked from search results, newest first. */
const initialState: { codes: string[] } = { codes: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    searchResultPicked(state, { payload: pickedCode }: PayloadAction<string>) {
      const otherCodes = state.codes.filter((code) => code !== pickedCode);
      state.codes = [pickedCode, ...otherCodes].slice(0, MAXIMUM_RECENT_COUNT);
    },
    recentSearchesCleared: () => initialState,
  },
  selectors: { selectRecentCodes: (state) => state.codes },
});

export const { searchResultPicked, recentSearchesCleared } = recentSearchesSlice.actions;
export const { selectRecentCodes } = recentSearchesSlice.selectors;
