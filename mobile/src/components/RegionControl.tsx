import { REGIONS } from '@yukgak/domain/markets';
import type { Region } from '@yukgak/domain/markets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui/SegmentedControl';

interface RegionControlProps {
  value: Region;
  onChange: (region: Region) => void;
}

export function RegionControl(props: RegionControlProps): ReactElement {
  const { t } = useTranslation('common');
  const options = REGIONS.map((region) => ({ value: region, label: t(`regions.${region}`) }));
  return <SegmentedControl accessibilityLabel={t('regions.label')} options={options} {...props} />;
}
