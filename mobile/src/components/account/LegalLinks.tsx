import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** The Terms and Privacy buttons, each opening its text in a sheet. */
export function LegalLinks(): ReactElement {
  return (
    <>
      <LegalLink name="terms" />
      <LegalLink name="privacy" />
    </>
  );
}

function LegalLink({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const { t } = useTranslation('paywall');
  const [isOpen, setIsOpen] = useState(false);
  const { title, sections } = t(`legal.${name}`, { returnObjects: true });
  return (
    <>
      <Button label={title} variant="link" size="small" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {Object.values(sections).map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Text accessibilityRole="header" weight="semibold">
              {heading}
            </Text>
            <Text color="secondary">{body}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, paddingVertical: spacing.sm } });
