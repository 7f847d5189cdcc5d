export type ColorScheme = 'light' | 'dark';

/** The meaning of a coloured element. Each tone has a foreground colour and a tint. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export type GradientTone = 'primary' | 'danger';

const lightColors = {
  background: '#F5FAFE',
  surface: '#FFFFFF',
  border: '#E1E9F3',
  controlBorder: '#7C8DA1',
  text: '#0B2B45',
  textSecondary: '#566779',
  primary: '#07519C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9F2FD',
  success: '#067647',
  successTint: '#E3F6EC',
  warning: '#93500A',
  warningTint: '#FEF3DC',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  neutral: '#0B2B45',
  neutralTint: '#EAEFF5',
  accent: '#FFC44D',
  meter: '#07519C',
  meterTrack: '#E1E9F3',
  avatarRing: 'transparent',
  scrim: 'rgba(2, 16, 32, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0B1524',
  surface: '#15233A',
  border: '#263852',
  controlBorder: '#6B7F99',
  text: '#F1F5F9',
  textSecondary: '#9FB0C5',
  primary: '#7DB8F7',
  onPrimary: '#06213D',
  primaryTint: '#1B3557',
  success: '#63D69E',
  successTint: '#12372A',
  warning: '#F7C268',
  warningTint: '#3D2E12',
  danger: '#FF9C92',
  dangerTint: '#451E1E',
  neutral: '#F1F5F9',
  neutralTint: '#22324A',
  accent: '#FFC44D',
  meter: '#7DB8F7',
  meterTrack: '#263852',
  avatarRing: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Fills that carry white text in both colour schemes. */
export const solidColors = {
  content: '#FFFFFF',
  badge: '#B42318',
  avatars: ['#07519C', '#0E7490', '#6B46AD', '#985A0E', '#A3346B', '#2F6F4F'],
} as const;

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  gradients: Record<GradientTone, readonly [string, string]>;
  shadows: { card: string; raised: string };
}

const dangerGradient = ['#B42318', '#6E130C'] as const;

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    gradients: { primary: ['#07519C', '#021C36'], danger: dangerGradient },
    shadows: {
      card: '0 2px 8px rgba(11, 43, 69, 0.05)',
      raised: '0 6px 14px rgba(7, 81, 156, 0.22)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    gradients: { primary: ['#0B4C8F', '#0A2545'], danger: dangerGradient },
    shadows: { card: 'none', raised: 'none' },
  },
};

function createGradientTheme(onPrimary: string): Theme {
  const translucentWhite = 'rgba(255, 255, 255, 0.12)';
  return {
    ...themes.dark,
    colors: {
      ...darkColors,
      surface: translucentWhite,
      border: 'transparent',
      text: '#FFFFFF',
      textSecondary: 'rgba(255, 255, 255, 0.88)',
      primary: '#FFFFFF',
      onPrimary,
      primaryTint: translucentWhite,
      neutralTint: translucentWhite,
      avatarRing: '#FFFFFF',
      meter: darkColors.accent,
      meterTrack: 'rgba(255, 255, 255, 0.2)',
    },
  };
}

/** The themes of content drawn on a gradient: white text and white primary buttons. */
export const gradientThemes: Record<GradientTone, Theme> = {
  primary: createGradientTheme(lightColors.primary),
  danger: createGradientTheme('#8F1B12'),
};

export function getToneColors({ colors }: Theme, tone: Tone) {
  return { foreground: colors[tone], tint: colors[`${tone}Tint`] };
}
