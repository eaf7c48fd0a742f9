export type ColorScheme = 'dark' | 'light';

/** `kr` is red up and blue down; `west` is green up and red down. */
export type ColorMode = 'kr' | 'west';

export type TextColor =
  | 'text'
  | 'secondary'
  | 'muted'
  | 'accent'
  | 'score'
  | 'up'
  | 'down'
  | 'danger'
  | 'onInverse'
  | 'onScoreFill';

type SurfaceColor =
  | 'background'
  | 'surface1'
  | 'surface2'
  | 'surface3'
  | 'border'
  | 'borderStrong'
  | 'accentTint'
  | 'scoreFill'
  | 'inverse'
  | 'overlay';

export type ColorToken = TextColor | SurfaceColor;

export type Colors = Record<ColorToken, string>;

/** Tile backgrounds from lowest to highest. The last one takes `onScoreFill` text. */
export type HeatScale = readonly [string, string, string, string, string];

const BASE_COLORS: Record<ColorScheme, Omit<Colors, 'up' | 'down' | 'danger'>> = {
  dark: {
    background: '#080a0f',
    surface1: '#0e1219',
    surface2: '#151b25',
    surface3: '#1e2632',
    border: '#1e2632',
    borderStrong: '#2e3947',
    text: '#f0f3f8',
    secondary: '#a9b4c2',
    muted: '#8793a6',
    accent: '#9d9bff',
    accentTint: '#1e2040',
    score: '#f3c65f',
    scoreFill: '#f3c65f',
    onScoreFill: '#0f1723',
    inverse: '#f0f3f8',
    onInverse: '#080a0f',
    overlay: '#000000a6',
  },
  light: {
    background: '#f5f7fa',
    surface1: '#ffffff',
    surface2: '#eef1f6',
    surface3: '#e3e8ef',
    border: '#e6eaf1',
    borderStrong: '#cdd6e2',
    text: '#0f1723',
    secondary: '#3d4a5c',
    muted: '#586479',
    accent: '#5146d0',
    accentTint: '#ebeafd',
    score: '#8a5a00',
    scoreFill: '#e3a008',
    onScoreFill: '#0f1723',
    inverse: '#0f1723',
    onInverse: '#f5f7fa',
    overlay: '#0f172399',
  },
};

const HUES = {
  dark: { red: '#ff7089', blue: '#52b4ff', green: '#2bd39b' },
  light: { red: '#c21f48', blue: '#0a60bd', green: '#07744f' },
};

export const HEAT_SCALES: Record<ColorScheme, HeatScale> = {
  dark: ['#151b25', '#2b2619', '#4a3a14', '#7a5a10', '#f3c65f'],
  light: ['#e9edf3', '#fbf1d5', '#f9e2a6', '#f5cd6b', '#eab02e'],
};

export function getColors(scheme: ColorScheme, colorMode: ColorMode): Colors {
  const { red, blue, green } = HUES[scheme];
  const directions = colorMode === 'kr' ? { up: red, down: blue } : { up: green, down: red };
  return { ...BASE_COLORS[scheme], ...directions, danger: red };
}
