import type { User } from '../services/auth/authService';
import { alertsApi } from './alerts';
import { api } from './api';
import { recentSearchesCleared } from './recentSearchesSlice';
import { selectUser, userChanged } from './sessionSlice';
import type { AppThunk } from './store';
import { selectAlerts, selectWatchChanges } from './userDataSlice';
import { commitWatchRemoval, waitForWrites } from './watchThunks';

/** Replaces the session's user and drops whatever was loaded or displayed for the previous one. */
export function changeUser(user: User | null): AppThunk<void> {
  return (dispatch, getState, { push }) => {
    const previousUser = selectUser(getState());
    dispatch(userChanged(user));
    if (previousUser && previousUser.uid !== user?.uid) {
      dispatch(api.util.resetApiState());
      dispatch(recentSearchesCleared());
      void push.clearNotifications();
    }
  };
}

/** Rejects, still signed in, if this device could go on receiving the user's alerts. */
export function signOutUser(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth, push }) => {
    const removals = selectWatchChanges(getState()).filter(({ item }) => item === null);
    await Promise.allSettled(removals.map(({ id }) => dispatch(commitWatchRemoval(uid, id))));
    await dispatch(waitForWrites());

    const token = await push.getToken();
    const isKnownToHaveNoAlerts = selectAlerts(getState())?.length === 0;
    if (token !== null && !isKnownToHaveNoAlerts) {
      await dispatch(alertsApi.endpoints.unregisterDevice.initiate({ uid, token })).unwrap();
    }
    await auth.signOut();
  };
}
