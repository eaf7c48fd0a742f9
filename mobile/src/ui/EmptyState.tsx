import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import type { Action } from './action';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={22} />
      </View>
      <Text size={15} weight="semibold" align="center" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text size={13} color="muted" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} size="small" style={styles.action} />}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  iconCircle: {
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface2,
  },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 112, marginTop: spacing.sm },
}));
