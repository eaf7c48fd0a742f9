import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { getColors, HEAT_SCALES } from './colors';
import type { ColorMode, Colors, ColorScheme, HeatScale } from './colors';
import { TEXT_SCALES } from './typography';
import type { TextSize } from './typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  heat: HeatScale;
  textScale: number;
}

export function createTheme(scheme: ColorScheme, colorMode: ColorMode, textSize: TextSize): Theme {
  return {
    scheme,
    colors: getColors(scheme, colorMode),
    heat: HEAT_SCALES[scheme],
    textScale: TEXT_SCALES[textSize],
  };
}

export const ThemeContext = createContext(createTheme('dark', 'kr', 'M'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme and shared by every instance. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
