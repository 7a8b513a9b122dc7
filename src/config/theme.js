import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { tile: 12, card: 16, tabBar: 20, hero: 30, round: 999 };

export const sizes = { touchTarget: 44, button: 54 };

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const typography = {
  caption: createTextStyle('regular', 12, 16),
  label: createTextStyle('regular', 13, 18),
  body: createTextStyle('regular', 15, 21),
  button: createTextStyle('bold', 16, 20),
  title: createTextStyle('bold', 18, 23),
  headline: createTextStyle('bold', 24, 30, -0.4),
  display: createTextStyle('bold', 28, 34, -0.6),
  reading: createTextStyle('bold', 56, 64, -2),
};

const sharedColors = {
  onHero: '#FFFFFF',
  onHeroSecondary: '#C4D0FF',
  heroDisc: 'rgba(255, 255, 255, 0.06)',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroGlow: '#4A6CFF',
  accent: '#86DF20',
  onAccent: '#122B00',
  onDanger: '#FFFFFF',
  warningFill: '#F2AE14',
  simulation: '#FFD60A',
  onWarningFill: '#2B1F00',
  switchThumb: '#FFFFFF',
};

const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  card: '#EEF2FF',
  raisedCard: '#FFFFFF',
  chip: '#D6E3FF',
  text: '#00103D',
  textSecondary: '#4F5B86',
  textDimmed: '#686C7C',
  divider: '#D5DCF2',
  border: '#CBD4F0',
  outline: '#7C87B2',
  primary: '#002682',
  onPrimary: '#FFFFFF',
  hero: '#002682',
  powerLine: '#2F54EB',
  socLine: '#3F7D00',
  danger: '#C4150B',
  error: '#C4150B',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#410002',
  success: '#356B00',
  successContainer: '#E8F5D8',
  onSuccessContainer: '#1A3700',
  warning: '#7A5200',
  warningContainer: '#FFEFD0',
  onWarningContainer: '#3E2D00',
  backdrop: 'rgba(0, 16, 61, 0.55)',
};

const darkColors = {
  ...sharedColors,
  background: '#060C22',
  card: '#121B3D',
  raisedCard: '#18234D',
  chip: '#1E2C5E',
  text: '#EEF2FF',
  textSecondary: '#A5B0D8',
  textDimmed: '#8B93B0',
  divider: '#26325F',
  border: '#36447C',
  outline: '#6673A6',
  primary: '#B3C3FF',
  onPrimary: '#001653',
  hero: '#001B63',
  powerLine: '#8099FF',
  socLine: '#86DF20',
  danger: '#D92D20',
  error: '#FFB4AB',
  errorContainer: '#4A1519',
  onErrorContainer: '#FFDAD6',
  success: '#86DF20',
  successContainer: '#1B3312',
  onSuccessContainer: '#CDF2A3',
  warning: '#FFDF9E',
  warningContainer: '#3A2C0A',
  onWarningContainer: '#FFDF9E',
  backdrop: 'rgba(0, 2, 12, 0.72)',
};

export const shadows = { raised: '0 6px 18px rgba(0, 16, 61, 0.14)' };

function createTheme(paperTheme, tokens) {
  const colors = {
    ...paperTheme.colors,
    ...tokens,
    onBackground: tokens.text,
    surface: tokens.card,
    onSurface: tokens.text,
    onSurfaceVariant: tokens.textSecondary,
    outlineVariant: tokens.divider,
  };
  return {
    ...paperTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors,
    heroColors: {
      ...colors,
      background: colors.hero,
      card: colors.heroDisc,
      chip: colors.heroOverlay,
      divider: colors.heroOverlay,
      border: colors.onHeroSecondary,
      text: colors.onHero,
      textSecondary: colors.onHeroSecondary,
      textDimmed: darkColors.textSecondary,
      primary: colors.onHero,
      onPrimary: colors.hero,
      error: darkColors.error,
      success: darkColors.success,
      warning: darkColors.warning,
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

/** The color tokens of a filled element and of the text or icon on it. */
export const tones = {
  primary: { fill: 'primary', content: 'onPrimary' },
  info: { fill: 'chip', content: 'primary' },
  neutral: { fill: 'chip', content: 'textSecondary' },
  success: { fill: 'successContainer', content: 'onSuccessContainer' },
  warning: { fill: 'warningContainer', content: 'onWarningContainer' },
  error: { fill: 'errorContainer', content: 'onErrorContainer' },
  accent: { fill: 'accent', content: 'onAccent' },
  caution: { fill: 'warningFill', content: 'onWarningFill' },
  danger: { fill: 'danger', content: 'onDanger' },
};
