import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useOpenDocument } from './useOpenDocument';

interface DocumentRowProps {
  url: string;
  title: string;
  accessibilityLabel: string;
  hasDivider: boolean;
  testID: string;
  children: ReactNode;
}

/** A list row that opens `url` in the in-app browser. */
export function DocumentRow({
  url,
  title,
  hasDivider,
  children,
  ...touchableProps
}: DocumentRowProps): ReactElement {
  const styles = useStyles();
  const openDocument = useOpenDocument();
  return (
    <Touchable
      {...touchableProps}
      accessibilityRole="link"
      onPress={() => openDocument({ url, title })}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.content}>{children}</View>
      <Icon icon={ArrowUpRight} size={16} color="muted" />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flex: 1, gap: spacing.xs },
}));
