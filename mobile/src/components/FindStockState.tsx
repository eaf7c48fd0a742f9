import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../app/routes';
import { EmptyState } from '../ui/EmptyState';

/** An empty state whose next step is to pick a stock in Search. */
export function FindStockState(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('findStock'), onPress: () => navigation.navigate('Search') }}
    />
  );
}
