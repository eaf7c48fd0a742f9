import type { Filing } from '@yukgak/domain/documents/feeds';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { DocumentRow } from './DocumentRow';
import { useFormat } from './useFormat';

interface FilingRowProps {
  filing: Filing;
  /** A list of many companies leads with the company; a stock's own page, with the date. */
  heading: 'company' | 'date';
  hasDivider?: boolean;
}

export const FilingRow = memo(function FilingRow({
  filing,
  heading,
  hasDivider = true,
}: FilingRowProps): ReactElement {
  const { t } = useTranslation(['filings', 'stock']);
  const { localize, formatDate } = useFormat();
  const companyName = localize(filing.corpName, filing.corpNameKo);
  const date = formatDate(filing.date, 'long');
  const typeName = t(`stock:filingTypes.${filing.type}`);
  const typeLabel = filing.isAmendment ? t('amendedType', { typeName }) : typeName;
  return (
    <DocumentRow
      url={filing.url}
      title={filing.title}
      accessibilityLabel={[companyName, typeLabel, filing.title, date].join(', ')}
      hasDivider={hasDivider}
      testID="filing-row"
    >
      <View style={styles.heading}>
        <Text weight="semibold" numberOfLines={1} style={styles.name}>
          {heading === 'company' ? companyName : date}
        </Text>
        <Badge label={typeLabel} />
      </View>
      <Text size={13} color="secondary" numberOfLines={2}>
        {filing.title}
      </Text>
    </DocumentRow>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
