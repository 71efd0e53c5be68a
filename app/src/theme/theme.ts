import type { Level } from '@cwm/core';
import { useColorScheme } from 'react-native';

export interface Theme {
  readonly dark: boolean;
  readonly page: string;
  readonly card: string;
  readonly border: string;
  readonly tint: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly accent: string;
  readonly onAccent: string;
  readonly danger: string;
  readonly onDanger: string;
  readonly dangerTint: string;
  readonly muted: string;
  readonly onMuted: string;
  readonly header: readonly [string, string];
  readonly onHeader: string;
  readonly headerDisc: string;
  readonly scrim: string;
  readonly shadow: string;
  readonly markerRing: string;
}

const onViolet = { onHeader: '#FFFFFF', headerDisc: 'rgba(255, 255, 255, 0.18)', markerRing: '#FFFFFF' };

export const lightTheme: Theme = {
  ...onViolet,
  dark: false,
  page: '#F5F0FA',
  card: '#FFFFFF',
  border: '#E0D0F0',
  tint: '#F3E5F5',
  text: '#2A0045',
  secondaryText: '#6E5484',
  accent: '#7B1DB2',
  onAccent: '#FFFFFF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FDECEC',
  muted: '#6B6473',
  onMuted: '#FFFFFF',
  header: ['#8A35C2', '#45046B'],
  scrim: 'rgba(42, 0, 69, 0.55)',
  shadow: '0 3px 12px rgba(42, 0, 69, 0.16)',
};

export const darkTheme: Theme = {
  ...onViolet,
  dark: true,
  page: '#141217',
  card: '#1E1E22',
  border: '#4A4262',
  tint: '#2E2E38',
  text: '#F0E6FF',
  secondaryText: '#BBAAD0',
  accent: '#C084FC',
  onAccent: '#200138',
  danger: '#FF8A80',
  onDanger: '#3B0505',
  dangerTint: '#3A1F23',
  muted: '#A39DAD',
  onMuted: '#141217',
  header: ['#1B1722', '#33065A'],
  scrim: 'rgba(12, 0, 22, 0.7)',
  shadow: '0 3px 12px rgba(0, 0, 0, 0.5)',
};

export interface LevelColours {
  readonly fill: string;
  readonly outline: string;
  readonly onFill: string;
}

/** On the map, yellow, orange and red mean these levels and nothing else. */
export const LEVEL_COLOURS: Record<Level, LevelColours> = {
  1: { fill: '#FFD60A', outline: '#B38F00', onFill: '#2B2300' },
  2: { fill: '#FF8A00', outline: '#D96A00', onFill: '#2E1500' },
  3: { fill: '#D92020', outline: '#C81414', onFill: '#FFFFFF' },
};

export const TOUCH_TARGET = 48;
/** Below the status bar. Every screen leaves its right half to the emergency button. */
export const TOP_BAR_HEIGHT = 68;
/** Content stops widening here, on a tablet or at a desk. */
export const CONTENT_WIDTH = 560;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Turns a function of the theme into a hook. Each theme's styles are built once. */
export function themed<Styles>(build: (theme: Theme) => Styles): () => Styles {
  const [light, dark] = [build(lightTheme), build(darkTheme)];
  return function useThemedStyles() {
    return useTheme().dark ? dark : light;
  };
}
