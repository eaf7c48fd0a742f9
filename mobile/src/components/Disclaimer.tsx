import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from '../ui/Text';

/** One line by default; `isFull` is the complete statement for the foot of a page. */
export function Disclaimer({ isFull = false }: { isFull?: boolean }): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Text size={11} color="muted" align="center" style={isFull ? styles.full : styles.short}>
      {t(isFull ? 'disclaimerFull' : 'disclaimer')}
    </Text>
  );
}

const styles = StyleSheet.create({
  short: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  full: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
