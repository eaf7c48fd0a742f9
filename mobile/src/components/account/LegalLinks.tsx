import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Paragraph } from '../../ui/Paragraph';
import { Sheet } from '../../ui/Sheet';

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
        <View style={styles.sections}>
          {Object.values(sections).map(({ heading, body }) => (
            <Paragraph key={heading} title={heading} body={body} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg, paddingTop: spacing.sm } });
