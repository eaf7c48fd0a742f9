import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppNavigation } from '../app/routes';
import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LockedRowProps {
  /** What PRO adds at this point. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function LockedRow({ label, style }: LockedRowProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityLabel={t('needsPro', { label })}
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.row, style]}
    >
      <Icon icon={Lock} size={16} />
      <Text weight="semibold" color="secondary" style={styles.label}>
        {label}
      </Text>
      <Badge label="PRO" tone="accent" />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.lg,
  },
  label: { flex: 1 },
}));
