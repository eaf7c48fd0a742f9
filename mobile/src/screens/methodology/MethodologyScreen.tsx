import { HISTORY_START_DATE } from '@yukgak/domain/calendar';
import { METRIC_IDS } from '@yukgak/domain/metrics';
import {
  CARD_COUNT,
  METHOD_VERSION,
  NEUTRAL_PART,
  PART_IDS,
  POOL_SIZE,
} from '@yukgak/domain/parts';
import type { Parts } from '@yukgak/domain/parts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Disclaimer } from '../../components/Disclaimer';
import { LabelledHexagon } from '../../components/LabelledHexagon';
import { useFormat } from '../../components/useFormat';
import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Paragraph } from '../../ui/Paragraph';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PartExplanation } from './PartExplanation';

const STEP_IDS = ['pool', 'metrics', 'parts', 'total'] as const;
const NOTE_IDS = ['changes', 'unscored', 'us', 'history', 'limits'] as const;

const ILLUSTRATION_PARTS: Parts = {
  consensus: 84,
  qAccel: 92,
  valueGap: 58,
  surprise: 88,
  soundness: 66,
  priceAppeal: 74,
};

export function MethodologyScreen(): ReactElement {
  const { t } = useTranslation('methodology');
  const { formatDate } = useFormat();
  const constants = {
    poolSize: POOL_SIZE,
    cardCount: CARD_COUNT,
    metricCount: METRIC_IDS.length,
    neutralPart: NEUTRAL_PART,
    historyStartDate: formatDate(HISTORY_START_DATE, 'long'),
  };

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScrollContent>
        <Card style={styles.introduction}>
          <LabelledHexagon
            size={120}
            parts={ILLUSTRATION_PARTS}
            accessibilityLabel={t('partsTitle')}
          />
          <Text size={20} weight="bold" align="center" style={styles.headline}>
            {t('headline')}
          </Text>
          <Text color="secondary" align="center">
            {t('introduction')}
          </Text>
        </Card>

        <SectionLabel label={t('partsTitle')} trailing={t('partsNote')} />
        <RowGroup>
          {PART_IDS.map((partId) => (
            <PartExplanation key={partId} partId={partId} />
          ))}
        </RowGroup>

        <SectionLabel label={t('stepsTitle')} />
        <Card style={styles.paragraphs}>
          {STEP_IDS.map((id, index) => (
            <View key={id} style={styles.step}>
              <Text size={15} weight="bold" color="score" mono>
                {index + 1}
              </Text>
              <Paragraph
                title={t(`steps.${id}.title`, constants)}
                body={t(`steps.${id}.body`, constants)}
              />
            </View>
          ))}
        </Card>

        <SectionLabel
          label={t('notesTitle')}
          trailing={t('version', { version: METHOD_VERSION })}
        />
        <Card style={styles.paragraphs}>
          {NOTE_IDS.map((id) => (
            <Paragraph
              key={id}
              title={t(`notes.${id}.title`)}
              body={t(`notes.${id}.body`, constants)}
            />
          ))}
        </Card>
        <Disclaimer isFull />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  headline: { marginTop: spacing.md },
  paragraphs: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
});
