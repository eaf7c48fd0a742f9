import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Criteria } from '@yukgak/domain/screening/criteria';

export const MAXIMUM_SAVED_SCREEN_COUNT = 20;

export interface SavedScreen {
  /** Unique among the saved screens. */
  name: string;
  /** Kept as saved: the tier's minimum range width applies when the screen is shown. */
  criteria: Criteria;
}

const initialState: { screens: SavedScreen[] } = { screens: [] };

export const savedScreensSlice = createSlice({
  name: 'savedScreens',
  initialState,
  reducers: {
    screenSaved(state, { payload: screen }: PayloadAction<SavedScreen>) {
      state.screens = [screen, ...state.screens.filter(({ name }) => name !== screen.name)];
    },
    screenDeleted(state, { payload: deletedName }: PayloadAction<string>) {
      state.screens = state.screens.filter(({ name }) => name !== deletedName);
    },
  },
  selectors: { selectSavedScreens: (state) => state.screens },
});

export const { screenSaved, screenDeleted } = savedScreensSlice.actions;
export const { selectSavedScreens } = savedScreensSlice.selectors;
