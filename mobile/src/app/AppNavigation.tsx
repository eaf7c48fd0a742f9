import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';

import { AccountProvider } from '../components/account/AccountProvider';
import { useTheme } from '../theme/theme';
import { SheetHost } from '../ui/SheetHost';
import { ToastHost } from '../ui/ToastHost';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { StackNavigator } from './StackNavigator';

interface AppNavigationProps {
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<StackRoutes>>;
  /** Drawn above every screen. */
  children?: ReactNode;
}

export function AppNavigation({ children, ...containerProps }: AppNavigationProps): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface1 },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer {...containerProps} linking={linking} theme={navigationTheme}>
      <SheetHost>
        <AccountProvider>
          <StackNavigator />
          {children}
        </AccountProvider>
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
