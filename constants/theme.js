import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 14;
export const TOUCH_TARGET = 44;
export const CONTENT_INSETS = {
  paddingHorizontal: SCREEN_MARGIN,
  paddingTop: 4,
  paddingBottom: 24,
};

// Each weight is a font file of its own; a numeric weight would make Android synthesize one.
function defineFont(fontSize, lineHeight, fontFamily) {
  return { fontSize, lineHeight, fontFamily, fontWeight: 'normal', letterSpacing: 0 };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: 'Inter_400Regular', letterSpacing: 0 } }),
  headlineLarge: { ...defineFont(28, 34, 'Inter_700Bold'), letterSpacing: -0.6 },
  headlineSmall: { ...defineFont(22, 28, 'Inter_700Bold'), letterSpacing: -0.4 },
  titleLarge: { ...defineFont(17, 22, 'Inter_600SemiBold'), letterSpacing: -0.2 },
  titleMedium: { ...defineFont(15, 20, 'Inter_600SemiBold'), letterSpacing: -0.1 },
  bodyLarge: defineFont(15, 21, 'Inter_400Regular'),
  bodyMedium: defineFont(13, 18, 'Inter_500Medium'),
  bodySmall: defineFont(12, 16, 'Inter_500Medium'),
  labelLarge: defineFont(13, 18, 'Inter_600SemiBold'),
  labelSmall: defineFont(11, 14, 'Inter_600SemiBold'),
};

const SCHEME_INDEPENDENT_COLORS = {
  hero: '#2B2A8F',
  heroInset: '#44439C',
  onHero: '#FFFFFF',
  onHeroVariant: '#C9CEFF',
  // Uploaded logos and floor plans are drawn for white paper.
  imageBackground: '#FFFFFF',
};

/** Derives the remaining Material color roles, so that no Paper component shows its defaults. */
function createTheme(baseTheme, { colors, tones, cardShadow }) {
  const neutralTone = {
    fill: colors.surfaceVariant,
    border: colors.surfaceVariant,
    text: colors.onSurfaceVariant,
  };
  const elevationLevels = Object.keys(baseTheme.colors.elevation);

  return {
    ...baseTheme,
    fonts,
    cardShadow,
    tones: { ...tones, neutral: neutralTone },
    colors: {
      ...baseTheme.colors,
      ...SCHEME_INDEPENDENT_COLORS,
      ...colors,
      primaryContainer: tones.brand.fill,
      onPrimaryContainer: tones.brand.text,
      secondary: colors.primary,
      secondaryContainer: tones.brand.fill,
      onSecondaryContainer: tones.brand.text,
      error: tones.error.text,
      onError: colors.onPrimary,
      outline: colors.onSurfaceMuted,
      elevation: Object.fromEntries(elevationLevels.map((level) => [level, colors.surface])),
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, {
  colors: {
    background: '#F4F5F8',
    surface: '#FFFFFF',
    surfaceVariant: '#EFF0F5',
    outlineVariant: '#E6E7EE',
    onSurface: '#12131A',
    onSurfaceVariant: '#4C4F5E',
    onSurfaceMuted: '#686B7A',
    primary: '#2B2A8F',
    onPrimary: '#FFFFFF',
    favorite: '#C97A00',
    backdrop: 'rgba(18, 19, 26, 0.45)',
  },
  tones: {
    brand: { fill: '#ECEEFF', border: '#CDD3FF', text: '#2B2A8F' },
    success: { fill: '#E7F6ED', border: '#B5E2C6', text: '#0B7340' },
    warning: { fill: '#FFF3E0', border: '#FADFAE', text: '#8F5400' },
    error: { fill: '#FDECEC', border: '#F9CACA', text: '#B01A1A' },
    info: { fill: '#E8F2FD', border: '#C3DCF8', text: '#17559E' },
  },
  cardShadow: { boxShadow: '0 4px 12px rgba(18, 19, 26, 0.06)' },
});

export const darkTheme = createTheme(MD3DarkTheme, {
  colors: {
    background: '#0B0C10',
    surface: '#1A1B22',
    surfaceVariant: '#262833',
    outlineVariant: '#2B2D39',
    onSurface: '#F4F5F8',
    onSurfaceVariant: '#B7BAC7',
    onSurfaceMuted: '#9497A6',
    primary: '#AEB7FF',
    onPrimary: '#12131A',
    favorite: '#F5B544',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    brand: { fill: '#222450', border: '#383C7D', text: '#AEB7FF' },
    success: { fill: '#11301F', border: '#1E4B31', text: '#63D894' },
    warning: { fill: '#33250E', border: '#4F3A15', text: '#F0B763' },
    error: { fill: '#381719', border: '#542428', text: '#F79292' },
    info: { fill: '#12233B', border: '#1F3A61', text: '#8DBBF7' },
  },
  cardShadow: {},
});
