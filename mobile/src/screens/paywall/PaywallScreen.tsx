import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { useEntitlement } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { FooterLinks } from './FooterLinks';
import { LimitTable } from './LimitTable';
import { PurchaseSection } from './PurchaseSection';
import { SubscriptionSection } from './SubscriptionSection';
import { usePurchase } from './usePurchase';

/** Sells PRO to a guest or a free user, and is where a subscriber manages it. */
export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('paywall');
  const { isPro } = useEntitlement();
  const purchase = usePurchase();
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Logo size={56} />
          <Text accessibilityRole="header" size={24} weight="bold" align="center">
            {t(isPro ? 'activeTitle' : 'title')}
          </Text>
        </View>
        {isPro && <SubscriptionSection />}
        <LimitTable />
        {!isPro && <PurchaseSection purchase={purchase} />}
        <FooterLinks purchase={purchase} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.sm },
});
