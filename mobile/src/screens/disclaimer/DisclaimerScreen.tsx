import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Paragraph } from '../../ui/Paragraph';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';

const SECTION_IDS = ['reference', 'returns', 'accuracy', 'responsibility'] as const;

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('disclaimer.title')} />
      <ScrollContent>
        <Card style={styles.card}>
          {SECTION_IDS.map((id) => (
            <Paragraph
              key={id}
              title={t(`disclaimer.sections.${id}.title`)}
              body={t(`disclaimer.sections.${id}.body`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xl } });
