import { getKoreanDate } from '@yukgak/domain/dates';
import type { NewsItem } from '@yukgak/domain/documents/feeds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '../../components/DocumentRow';
import { QueryView } from '../../components/QueryView';
import { useFormat } from '../../components/useFormat';
import { useGetNewsQuery } from '../../store/stockSections';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { SectionNote } from './SectionNote';
import { SectionSkeleton } from './SectionSkeleton';

export function NewsSection({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('stockDetail');
  const query = useGetNewsQuery({ code });
  return (
    <>
      <SectionLabel label={t('news.title')} />
      <QueryView query={query} skeleton={<SectionSkeleton />} errorTitle={t('news.errorTitle')}>
        {(newsItems) =>
          newsItems.length === 0 ? (
            <SectionNote message={t('news.empty')} />
          ) : (
            <Card padding="rows">
              {newsItems.map((newsItem, index) => (
                <NewsRow
                  key={newsItem.url}
                  newsItem={newsItem}
                  hasDivider={index < newsItems.length - 1}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}

function NewsRow({
  newsItem,
  hasDivider,
}: {
  newsItem: NewsItem;
  hasDivider: boolean;
}): ReactElement {
  const { formatDate } = useFormat();
  const { url, headline, source, publishedAt } = newsItem;
  const byline = `${source} · ${formatDate(getKoreanDate(Date.parse(publishedAt)), 'long')}`;
  return (
    <DocumentRow
      url={url}
      title={headline}
      accessibilityLabel={`${headline}, ${byline}`}
      hasDivider={hasDivider}
      testID="news-row"
    >
      <Text weight="semibold" numberOfLines={3}>
        {headline}
      </Text>
      <Text size={12} color="muted">
        {byline}
      </Text>
    </DocumentRow>
  );
}
