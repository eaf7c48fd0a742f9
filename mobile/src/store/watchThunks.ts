import { nanoid } from '@reduxjs/toolkit';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { isWatchItemVisible } from '@yukgak/domain/watchlist';

import { api } from './api';
import { loadTier } from './billing';
import type { AppThunk } from './store';
import {
  selectWatchChanges,
  selectWatchItems,
  watchChangeEnded,
  watchChangeStarted,
} from './userDataSlice';
import { watchItemsApi } from './watchItems';
import type { UserStockKey } from './watchItems';

const { getWatchItems, addWatchItem, removeWatchItem } = watchItemsApi.endpoints;

/** Keeps a star and an unstar of one stock in the order in which they were made. */
export function waitForWrites(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(dispatch(api.util.getRunningMutationsThunk()));
}

function checkIsWatched({ uid, code }: UserStockKey): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const items =
      selectWatchItems(getState()) ??
      (await dispatch(getWatchItems.initiate(uid, { subscribe: false })).unwrap());
    const item = items.find((candidate) => candidate.code === code);
    if (!item) return false;
    const { watchDayCount } = TIER_LIMITS[await dispatch(loadTier(uid))];
    return isWatchItemVisible(item, watchDayCount, clock.getTime());
  };
}

/** Shows the star at once, and rolls it back and rejects if the write fails. */
export function watchStock({ uid, code }: UserStockKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { clock }) => {
    // A guest who signs in to star a stock may watch it already; its `scoreAtAdd` must survive.
    if (await dispatch(checkIsWatched({ uid, code }))) return;

    const id = nanoid();
    dispatch(
      watchChangeStarted({
        id,
        code,
        item: { userId: uid, code, addedAt: clock.getTime(), scoreAtAdd: null },
      }),
    );
    try {
      await dispatch(waitForWrites());
      await dispatch(addWatchItem.initiate({ uid, code })).unwrap();
    } finally {
      dispatch(watchChangeEnded(id));
    }
  };
}

/** Deletes the item, unless the removal `id` was undone or a later star replaced it. */
export function commitWatchRemoval(uid: string, id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(waitForWrites());
    const change = selectWatchChanges(getState()).find((candidate) => candidate.id === id);
    if (!change) return;
    try {
      await dispatch(removeWatchItem.initiate({ uid, code: change.code })).unwrap();
    } finally {
      dispatch(watchChangeEnded(id));
    }
  };
}
