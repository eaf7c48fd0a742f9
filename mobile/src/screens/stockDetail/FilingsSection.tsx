import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../app/routes';
import { FilingRow } from '../../components/FilingRow';
import { QueryView } from '../../components/QueryView';
import { useFilingStartDate } from '../../store/filings';
import { useLimits, useProUid } from '../../store/sessionHooks';
import { useGetRecentFilingsQuery } from '../../store/stockSections';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { SectionNote } from './SectionNote';
import { SectionSkeleton } from './SectionSkeleton';

export function FilingsSection({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(['stockDetail', 'filings', 'common']);
  const navigation = useAppNavigation();
  const { filingDayCount } = useLimits();
  const query = useGetRecentFilingsQuery({
    uid: useProUid(),
    code,
    startDate: useFilingStartDate(),
  });
  const emptyMessage =
    filingDayCount === null
      ? t('filings:empty.ever')
      : t('filings:empty.recent', { dayCount: filingDayCount });

  return (
    <>
      <SectionLabel
        label={t('filings.title')}
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('common:seeAll')}
            accessibilityLabel={t('filings.seeAll')}
            onPress={() => navigation.navigate('Filings', { code })}
          />
        }
      />
      <QueryView query={query} skeleton={<SectionSkeleton />} errorTitle={t('filings:errorTitle')}>
        {(filings) =>
          filings.length === 0 ? (
            <SectionNote message={emptyMessage} />
          ) : (
            <Card padding="rows">
              {filings.map((filing, index) => (
                <FilingRow
                  key={filing.receiptNo}
                  filing={filing}
                  heading="date"
                  hasDivider={index < filings.length - 1}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
