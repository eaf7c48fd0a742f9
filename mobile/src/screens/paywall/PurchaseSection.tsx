import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '../../components/account/OfflineNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { billingApi } from '../../store/billing';
import { useIsOnline } from '../../store/connectivitySlice';
import { radii, spacing } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Text } from '../../ui/Text';
import { PlanOption } from './PlanOption';
import type { Purchase } from './usePurchase';

export function PurchaseSection({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();
  const query = billingApi.useGetPlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<string | null>(null);
  const plans = query.currentData;
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  if (plans?.length === 0) return <Banner icon={Info} message={t('results.unavailable')} />;

  return (
    <>
      {plans && (
        <View
          accessibilityRole="radiogroup"
          accessibilityLabel={t('plans.label')}
          style={styles.plans}
        >
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              onSelect={setSelectedPlanId}
            />
          ))}
        </View>
      )}
      {!plans && isOnline && (
        <QueryFallback
          query={query}
          skeleton={<PlansSkeleton />}
          errorTitle={t('plansErrorTitle')}
        />
      )}
      <OfflineNotice message={t('offline')} />
      <Button
        label={t('subscribe')}
        isLoading={purchase.pendingAction === 'subscribe'}
        isDisabled={!selectedPlan || !isOnline || purchase.pendingAction !== null}
        onPress={() => selectedPlan && purchase.subscribeToPlan(selectedPlan.id)}
      />
      {selectedPlan && (
        <Text size={11} color="muted" align="center">
          {t(`renewal.${selectedPlan.period}`, { price: selectedPlan.price })}
        </Text>
      )}
    </>
  );
}

function PlansSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.plans}>
      <Skeleton height={57} radius={radii.lg} style={styles.planSkeleton} />
      <Skeleton height={57} radius={radii.lg} style={styles.planSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  plans: { flexDirection: 'row', gap: spacing.sm },
  planSkeleton: { flex: 1 },
});
