import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../components/account/LegalLinks';
import { useIsOnline } from '../../store/connectivitySlice';
import { spacing } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import type { Purchase } from './usePurchase';

export function FooterLinks({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();
  return (
    <View style={styles.links}>
      <Button
        label={t('restore')}
        variant="link"
        size="small"
        isLoading={purchase.pendingAction === 'restore'}
        isDisabled={!isOnline || purchase.pendingAction !== null}
        onPress={purchase.restorePurchase}
      />
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
