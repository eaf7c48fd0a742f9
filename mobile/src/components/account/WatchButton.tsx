import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { useWatchedCodes } from '../../store/watchlistHooks';
import { watchStock } from '../../store/watchThunks';
import { playSelectionHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { OnlineIconButton } from './OnlineIconButton';
import { useRequireUser } from './requireUser';
import { useUnwatchStock } from './useUnwatchStock';

export function WatchButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const dispatch = useAppDispatch();
  const requireUser = useRequireUser();
  const unwatchStock = useUnwatchStock();
  const isWatched = useWatchedCodes().currentData?.includes(code) ?? false;

  function toggleStar(uid: string): void {
    if (isWatched) return unwatchStock({ uid, code });
    playSelectionHaptic();
    showToast(t('added'));
    dispatch(watchStock({ uid, code })).catch(() => showToast(t('addFailed')));
  }

  return (
    <OnlineIconButton
      icon={Star}
      accessibilityLabel={t(isWatched ? 'remove' : 'add')}
      isSelected={isWatched}
      offlineMessage={t('offline')}
      onPress={() => requireUser('watch', toggleStar)}
    />
  );
}
