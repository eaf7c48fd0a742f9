import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

const KOREAN_SOURCES = [
  'korea.exchange',
  'korea.filings',
  'korea.portal',
  'korea.centralBank',
] as const;
const US_SOURCES = ['us.filings', 'us.portal'] as const;

type SourceKey = (typeof KOREAN_SOURCES)[number] | (typeof US_SOURCES)[number];

export function DataSourcesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const renderSource = (key: SourceKey): ReactElement => (
    <ListRow
      key={key}
      title={t(`dataSources.${key}.name`)}
      subtitle={t(`dataSources.${key}.use`)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('dataSources.title')} />
      <ScrollContent>
        <Text color="secondary">{t('dataSources.introduction')}</Text>
        <SectionLabel label={t('common:regions.KR')} />
        <RowGroup>{KOREAN_SOURCES.map(renderSource)}</RowGroup>
        <SectionLabel label={t('common:regions.US')} />
        <RowGroup>{US_SOURCES.map(renderSource)}</RowGroup>
        <SectionLabel label={t('dataSources.scheduleTitle')} />
        <Card>
          <Text color="secondary">{t('dataSources.schedule')}</Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
