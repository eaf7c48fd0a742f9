import type { Mover } from '@yukgak/domain/documents/home';
import type { Region } from '@yukgak/domain/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { ChangeText } from '../../components/ChangeText';
import { ScoreText } from '../../components/ScoreText';
import { useDescribeStock } from '../../components/useDescribeStock';
import { useFormat } from '../../components/useFormat';
import { useOpenStock } from '../../components/useOpenStock';
import { createUseStyles } from '../../theme/theme';
import { SCREEN_PADDING, spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';

interface MoversStripProps {
  region: Region;
  movers: Mover[];
}

export function MoversStrip({ region, movers }: MoversStripProps): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { getName } = useFormat();
  const describeStock = useDescribeStock();
  const openStock = useOpenStock();
  if (movers.length === 0) return null;

  return (
    <View>
      <SectionLabel
        label={t('movers.title')}
        trailing={
          <Button
            label={t('common:seeAll')}
            variant="link"
            size="small"
            onPress={() => navigation.navigate('Movers', { region })}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {movers.map((mover) => (
          <Card
            key={mover.code}
            padding="compact"
            accessibilityLabel={describeStock(mover)}
            onPress={() => openStock(mover)}
            style={styles.tile}
            testID="mover-tile"
          >
            <Text size={13} weight="semibold" numberOfLines={1}>
              {getName(mover)}
            </Text>
            <View style={styles.figures}>
              <ScoreText total={mover.total} size={17} />
              <ChangeText value={mover.delta} />
            </View>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(({ textScale }) => ({
  strip: { marginHorizontal: -SCREEN_PADDING },
  tiles: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  tile: { minWidth: 108 * textScale, maxWidth: 156 * textScale, paddingVertical: 10 },
  figures: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
