import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/Text';
import { SectionCard } from './SectionCard';

export function EmptySection({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('market');
  return (
    <SectionCard title={title}>
      <Text size={13} color="muted">
        {t('notPublished.message')}
      </Text>
    </SectionCard>
  );
}
