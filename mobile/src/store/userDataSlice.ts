import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { AlertPreference, InboxNotification, WatchItem } from '@yukgak/domain/documents/users';

import { alertsApi } from './alerts';
import { userChanged } from './sessionSlice';
import { watchItemsApi } from './watchItems';

/** A star or unstar that the screens show and the server has not confirmed. */
export interface WatchChange {
  id: string;
  code: string;
  /** Null for a removal. */
  item: WatchItem | null;
}

/** The last lists that the server returned for `uid`, kept for offline use. */
interface UserDataState {
  uid: string | null;
  watchItems?: WatchItem[];
  alerts?: AlertPreference[];
  notifications?: InboxNotification[];
  /** At most one for each stock. */
  watchChanges: WatchChange[];
  /** A read that began before a write would revert it. The write starts another read. */
  isReadOutdated: { watchItems?: boolean; alerts?: boolean };
}

export const PERSISTED_USER_DATA_KEYS: (keyof UserDataState)[] = [
  'uid',
  'watchItems',
  'alerts',
  'notifications',
];

const initialState: UserDataState = { uid: null, watchChanges: [], isReadOutdated: {} };

function omitCode<TItem extends { code: string }>(
  items: TItem[] | undefined,
  code: string,
): TItem[] {
  return (items ?? []).filter((item) => item.code !== code);
}

export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    watchChangeStarted(state, { payload: change }: PayloadAction<WatchChange>) {
      state.watchChanges = [...omitCode(state.watchChanges, change.code), change];
    },
    watchChangeEnded(state, { payload: id }: PayloadAction<string>) {
      state.watchChanges = state.watchChanges.filter((change) => change.id !== id);
    },
  },
  // Each result is checked against `uid`, because a response can arrive after a sign-out.
  extraReducers(builder) {
    const { getWatchItems, addWatchItem, removeWatchItem } = watchItemsApi.endpoints;
    const { getAlerts, saveAlert, removeAlert, getNotifications } = alertsApi.endpoints;
    builder
      .addCase(userChanged, (state, { payload: user }) => {
        const uid = user?.uid ?? null;
        return uid === state.uid ? state : { ...initialState, uid };
      })
      .addMatcher(getWatchItems.matchPending, (state) => {
        state.isReadOutdated.watchItems = false;
      })
      .addMatcher(getWatchItems.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs === state.uid && !state.isReadOutdated.watchItems)
          state.watchItems = payload;
      })
      .addMatcher(addWatchItem.matchFulfilled, (state, { payload: item }) => {
        if (item.userId !== state.uid) return;
        state.watchItems = [...omitCode(state.watchItems, item.code), item];
        state.isReadOutdated.watchItems = true;
      })
      .addMatcher(removeWatchItem.matchFulfilled, (state, { meta }) => {
        const { uid, code } = meta.arg.originalArgs;
        if (uid !== state.uid) return;
        state.watchItems = omitCode(state.watchItems, code);
        state.isReadOutdated.watchItems = true;
      })
      .addMatcher(getAlerts.matchPending, (state) => {
        state.isReadOutdated.alerts = false;
      })
      .addMatcher(getAlerts.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs === state.uid && !state.isReadOutdated.alerts)
          state.alerts = payload;
      })
      .addMatcher(saveAlert.matchFulfilled, (state, { payload: alert }) => {
        if (alert.userId !== state.uid) return;
        state.alerts = [...omitCode(state.alerts, alert.code), alert];
        state.isReadOutdated.alerts = true;
      })
      .addMatcher(removeAlert.matchFulfilled, (state, { meta }) => {
        const { uid, code } = meta.arg.originalArgs;
        if (uid !== state.uid) return;
        state.alerts = omitCode(state.alerts, code);
        state.isReadOutdated.alerts = true;
      })
      .addMatcher(getNotifications.matchFulfilled, (state, { payload, meta }) => {
        if (meta.arg.originalArgs === state.uid) state.notifications = payload;
      });
  },
  selectors: {
    selectAlerts: (state) => state.alerts,
    selectNotifications: (state) => state.notifications,
    selectWatchChanges: (state) => state.watchChanges,
    /** The saved items with the unconfirmed changes applied, including expired items. */
    selectWatchItems: createSelector(
      [(state: UserDataState) => state.watchItems, (state: UserDataState) => state.watchChanges],
      (savedItems, changes) =>
        savedItems &&
        changes.reduce(
          (items, { code, item }) => omitCode(items, code).concat(item ?? []),
          savedItems,
        ),
    ),
  },
});

export const { watchChangeStarted, watchChangeEnded } = userDataSlice.actions;
export const { selectAlerts, selectNotifications, selectWatchChanges, selectWatchItems } =
  userDataSlice.selectors;
