import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Replaces the title, as a search field does. */
  children?: ReactNode;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Shows a trailing close button instead of the leading back button. */
  isModal?: boolean;
}

export function ScreenHeader({
  title,
  children,
  actions,
  isModal = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <HeaderBar>
      {!isModal && (
        <IconButton icon={ChevronLeft} accessibilityLabel={t('back')} onPress={navigation.goBack} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text accessibilityRole="header" size={17} weight="bold" numberOfLines={1}>
            {title}
          </Text>
        )}
        {children}
      </View>
      {actions}
      {isModal && (
        <IconButton icon={X} accessibilityLabel={t('close')} onPress={navigation.goBack} />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: spacing.xs } });
