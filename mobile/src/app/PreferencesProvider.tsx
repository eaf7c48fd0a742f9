import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { createI18n } from '../i18n/i18n';
import { useServices } from '../services/services';
import { usePreferences } from '../store/preferencesSlice';
import { createTheme, ThemeContext } from '../theme/theme';

/** Resolves the user's preferences against the device's, and provides the theme and the text. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { setNativeColorScheme } = useServices();
  const preferences = usePreferences();
  const { appearance, colorMode, textSize } = preferences;

  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => createTheme(scheme, colorMode, textSize),
    [scheme, colorMode, textSize],
  );

  const systemLanguage = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  // The root view shows behind the keyboard and during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </I18nextProvider>
    </ThemeContext>
  );
}
