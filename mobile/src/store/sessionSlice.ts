import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '@yukgak/domain/limits';

import type { User } from '../services/auth/authService';
import { NO_ENTITLEMENT } from '../services/billing/billingService';

export interface SessionState {
  user: User | null;
  entitlement: Entitlement;
  /** The `createdAt` of the newest notification that the user has seen in the inbox. */
  inboxReadAt: string | null;
}

const initialState: SessionState = { user: null, entitlement: NO_ENTITLEMENT, inboxReadAt: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged: (state, { payload: user }: PayloadAction<User | null>): SessionState =>
      user?.uid === state.user?.uid ? { ...state, user } : { ...initialState, user },
    entitlementChanged(state, { payload }: PayloadAction<Entitlement>) {
      if (state.user) state.entitlement = payload;
    },
    inboxRead(state, { payload }: PayloadAction<string>) {
      state.inboxReadAt = payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectEntitlement: (state) => state.entitlement,
    selectInboxReadAt: (state) => state.inboxReadAt,
  },
});

export const { userChanged, entitlementChanged, inboxRead } = sessionSlice.actions;
export const { selectUser, selectEntitlement, selectInboxReadAt } = sessionSlice.selectors;
