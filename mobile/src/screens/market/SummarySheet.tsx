import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

interface SummarySheetProps {
  isOpen: boolean;
  title: string;
  description: string;
  fullScreen: 'MarketIndex' | 'IndustryMap' | 'InvestorFlow' | 'IndustrySearch';
  onClose: () => void;
  children: ReactNode;
}

export function SummarySheet({ fullScreen, ...sheetProps }: SummarySheetProps): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();

  function openFullScreen(): void {
    sheetProps.onClose();
    navigation.navigate(fullScreen);
  }

  return (
    <Sheet {...sheetProps} footer={<Button label={t('openFull')} onPress={openFullScreen} />} />
  );
}
