import { PART_IDS } from '@yukgak/domain/parts';
import type { PartId } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Hexagon } from './Hexagon';
import type { HexagonProps } from './Hexagon';

/** The hexagon with a part name at each vertex. The labels add about 80 points of width. */
export function LabelledHexagon({
  accessibilityLabel,
  ...hexagonProps
}: HexagonProps & { accessibilityLabel?: string }): ReactElement {
  const { t } = useTranslation('stock');
  const { size, parts } = hexagonProps;
  const summary = PART_IDS.map((partId) =>
    `${t(`parts.${partId}`)} ${parts?.[partId] ?? ''}`.trim(),
  ).join(', ');

  const renderLabel = (partId: PartId): ReactElement => (
    <Text size={11} weight="semibold" color="secondary">
      {t(`shortParts.${partId}`)}
    </Text>
  );
  // Each side label is centred in half of the height, which is where its vertex lies.
  const sideStyle = [styles.side, { height: size }];

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel ?? summary}
      style={styles.row}
    >
      <View style={[sideStyle, styles.leftSide]}>
        {renderLabel('priceAppeal')}
        {renderLabel('soundness')}
      </View>
      <View style={styles.center}>
        {renderLabel('consensus')}
        <Hexagon hasMidline {...hexagonProps} />
        {renderLabel('surprise')}
      </View>
      <View style={sideStyle}>
        {renderLabel('qAccel')}
        {renderLabel('valueGap')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  center: { alignItems: 'center', gap: 2 },
  side: { justifyContent: 'space-around' },
  leftSide: { alignItems: 'flex-end' },
});
