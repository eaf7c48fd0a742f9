import { FLOW_PERIODS } from '@yukgak/domain/investorFlows';
import type { FlowPeriod } from '@yukgak/domain/investorFlows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui/SegmentedControl';

interface FlowPeriodControlProps {
  value: FlowPeriod;
  onChange: (period: FlowPeriod) => void;
}

export function FlowPeriodControl(props: FlowPeriodControlProps): ReactElement {
  const { t } = useTranslation('market');
  const options = FLOW_PERIODS.map((period) => ({
    value: period,
    label: t('dayCount', { count: period }),
  }));
  return (
    <SegmentedControl isFullWidth accessibilityLabel={t('period')} options={options} {...props} />
  );
}
