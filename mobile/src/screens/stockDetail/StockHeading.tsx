import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { formatPercent } from '@yukgak/domain/format';
import { getRegion } from '@yukgak/domain/markets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StockPreview } from '../../app/routes';
import { ChangeText } from '../../components/ChangeText';
import { useFormat } from '../../components/useFormat';
import { useMarketName } from '../../components/useMarketName';
import { spacing } from '../../theme/tokens';
import { Text } from '../../ui/Text';
import { TextSpan } from '../../ui/TextSpan';

interface StockHeadingProps {
  preview: StockPreview;
  stock: StockDocument | undefined;
}

export function StockHeading({ preview, stock }: StockHeadingProps): ReactElement {
  const { getName, getIndustryName, formatPrice } = useFormat();
  const getMarketName = useMarketName();
  const { code, market, industryId } = preview;
  const listing = [
    market && getMarketName(market),
    industryId && getIndustryName(industryId),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <Text accessibilityRole="header" size={20} weight="bold">
          {getName(preview)}
        </Text>
        <Text size={12} color="muted">
          <TextSpan mono>{code}</TextSpan>
          {listing.map((label) => ` · ${label}`).join('')}
        </Text>
      </View>
      {stock && stock.close !== null && (
        <View style={styles.price}>
          <Text size={17} weight="semibold" mono>
            {formatPrice(stock.close, getRegion(stock.market))}
          </Text>
          <ChangeText
            value={stock.priceChange}
            formatMagnitude={(ratio) => formatPercent(ratio, { fractionDigits: 2 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end', gap: 2, paddingTop: 2 },
});
