import type { DailyScore } from '@yukgak/domain/documents/scores';
import { isWarningTag } from '@yukgak/domain/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';

/** The summary line and the tags that name the facts behind a score. */
export function ScoreBasis({ score }: { score: DailyScore }): ReactElement {
  const { t } = useTranslation('stock');
  const { localize } = useFormat();
  return (
    <>
      <Text size={15} weight="semibold">
        {localize(score.summary, score.summaryKo)}
      </Text>
      {score.tags.length > 0 && (
        <View style={styles.tags}>
          {score.tags.map((tagId) => (
            <Badge
              key={tagId}
              label={t(`tags.${tagId}`)}
              size="medium"
              tone={isWarningTag(tagId) ? 'warning' : 'neutral'}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
