import { nanoid } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { watchChangeEnded, watchChangeStarted } from '../../store/userDataSlice';
import type { UserStockKey } from '../../store/watchItems';
import { commitWatchRemoval } from '../../store/watchThunks';
import { playSelectionHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';

const UNDO_DURATION_MS = 5000;

/** Hides the item at once and deletes it when the toast closes, so Undo keeps its date and score. */
export function useUnwatchStock(): (key: UserStockKey) => void {
  const { t } = useTranslation(['watchlist', 'common']);
  const dispatch = useAppDispatch();
  return useCallback(
    ({ uid, code }) => {
      const id = nanoid();
      playSelectionHaptic();
      dispatch(watchChangeStarted({ id, code, item: null }));
      showToast(t('removed'), {
        action: { label: t('common:undo'), onPress: () => dispatch(watchChangeEnded(id)) },
        durationMs: UNDO_DURATION_MS,
        onHide: () =>
          void dispatch(commitWatchRemoval(uid, id)).catch(() => showToast(t('removeFailed'))),
      });
    },
    [dispatch, t],
  );
}
