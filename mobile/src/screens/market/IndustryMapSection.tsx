import type { Industry } from '@yukgak/domain/documents/market';
import { getIndustryHighlights, sortIndustries } from '@yukgak/domain/industryMap';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { ChangeText } from '../../components/ChangeText';
import { IndustryTile } from '../../components/market/IndustryTile';
import {
  formatAverageScore,
  useDescribeIndustry,
} from '../../components/market/useDescribeIndustry';
import { useTileColumnCount } from '../../components/market/useTileColumnCount';
import { useFormat } from '../../components/useFormat';
import { EmptySection } from './EmptySection';
import { SectionCard } from './SectionCard';
import { SummaryRow } from './SummaryRow';
import { SummarySheet } from './SummarySheet';

const HIGHLIGHT_IDS = ['highest', 'biggestRise', 'biggestFall'] as const;

export function IndustryMapSection({ industries }: { industries: Industry[] }): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useAppNavigation();
  const { getIndustryName } = useFormat();
  const describeIndustry = useDescribeIndustry();
  const columnCount = useTileColumnCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('industries.title');
  const highlights = getIndustryHighlights(industries);
  const { highest, risenCount } = highlights;
  if (!highest) return <EmptySection title={title} />;

  const industryCount = industries.length;
  const summary = [
    t('industries.highestSummary', { name: getIndustryName(highest.id) }),
    risenCount === null
      ? t('industries.noChangeYet')
      : t('industries.risenSummary', { risenCount, industryCount }),
  ].join(' ');

  function openIndustry({ id }: Industry): void {
    setIsSheetOpen(false);
    navigation.navigate('IndustrySearch', { industryId: id });
  }

  return (
    <>
      <SectionCard
        title={title}
        note={t('industries.count', { industryCount })}
        summary={summary}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={styles.tiles}>
          {sortIndustries(industries, 'avgScore')
            .slice(0, columnCount)
            .map((industry) => (
              <View key={industry.id} style={styles.cell}>
                <IndustryTile industry={industry} isCompact />
              </View>
            ))}
        </View>
      </SectionCard>
      <SummarySheet
        isOpen={isSheetOpen}
        title={title}
        description={summary}
        fullScreen="IndustryMap"
        onClose={() => setIsSheetOpen(false)}
      >
        {HIGHLIGHT_IDS.map((highlightId) => {
          const industry = highlights[highlightId];
          const subtitle = t(`industries.highlights.${highlightId}`);
          return (
            industry && (
              <SummaryRow
                key={highlightId}
                title={getIndustryName(industry.id)}
                subtitle={subtitle}
                figure={formatAverageScore(industry.avgScore)}
                change={<ChangeText value={industry.change4w} fractionDigits={1} />}
                accessibilityLabel={`${subtitle}, ${describeIndustry(industry)}`}
                onPress={() => openIndustry(industry)}
              />
            )
          );
        })}
      </SummarySheet>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1 },
});
