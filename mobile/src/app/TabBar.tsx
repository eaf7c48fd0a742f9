import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createUseStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: House,
  Discover: SlidersHorizontal,
  Market: LayoutGrid,
  Watchlist: Star,
};

const MAXIMUM_LABEL_SCALE = 1.3;

// iOS has no trait for `tab`; VoiceOver reads the buttons of a `tabbar` as tabs.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  return (
    <View accessibilityRole={ROLES.bar} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';

        function selectTab(): void {
          // A list listens for this event to scroll to its top.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            accessibilityRole={ROLES.tab}
            accessibilityLabel={t(`tabs.${name}`)}
            accessibilityState={{ selected: isSelected }}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={TAB_ICONS[name]} color={color} />
            </View>
            <Text
              size={11}
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pill: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.accentTint },
}));
