import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../app/routes';
import { useUnreadCount } from '../../store/alertHooks';
import { createUseStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';

export function InboxButton(): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={
        unreadCount > 0 ? t('inbox.labelWithUnread', { count: unreadCount }) : t('inbox.title')
      }
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && <View style={styles.unreadDot} />}
    </IconButton>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  unreadDot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
