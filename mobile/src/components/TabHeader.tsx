import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../app/routes';
import { spacing } from '../theme/tokens';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { InboxButton } from './account/InboxButton';
import { Logo } from './Logo';

interface TabHeaderProps {
  title: string;
  hasLogo?: boolean;
}

export function TabHeader({ title, hasLogo = false }: TabHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <HeaderBar>
      <View style={styles.brand}>
        {hasLogo && <Logo size={28} />}
        <Text
          accessibilityRole="header"
          size={24}
          weight="bold"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <IconButton
        icon={Search}
        accessibilityLabel={t('search')}
        onPress={() => navigation.navigate('Search')}
      />
      <InboxButton />
      <IconButton
        icon={Settings}
        accessibilityLabel={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: 2 },
  title: { flexShrink: 1, letterSpacing: -0.4 },
});
