export const Colors = {
  brand: '#0B5C6B',
  brandDark: '#08454F',
  brandTint: '#E4F0F2',
  deal: '#C2410C',
  dealTint: '#FFF4ED',
  success: '#15803D',
  successTint: '#EDF9F0',
  warning: '#8A4B08',
  warningTint: '#FEF5DC',
  error: '#B91C1C',
  errorTint: '#FDEDED',
  text: '#14202B',
  quiet: '#556270',
  quietTint: '#EDF1F3',
  ground: '#F6F8F9',
  card: '#FFFFFF',
  border: '#E2E8EC',
  fieldBorder: '#8593A0',
  onDark: '#FFFFFF',
  accentOnDark: '#8FE0EC',
  scrim: 'rgba(20, 32, 43, 0.55)',
};

/** What pills, notices and icon tiles are colored by. */
export const Tones = {
  brand: { ink: Colors.brand, tint: Colors.brandTint },
  deal: { ink: Colors.deal, tint: Colors.dealTint },
  success: { ink: Colors.success, tint: Colors.successTint },
  warning: { ink: Colors.warning, tint: Colors.warningTint },
  error: { ink: Colors.error, tint: Colors.errorTint },
  quiet: { ink: Colors.quiet, tint: Colors.quietTint },
};

export const Space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const Radius = { sm: 8, md: 12, lg: 18, round: 999 };

export const Fonts = { regular: 'IBMPlexSans-Regular', strong: 'IBMPlexSans-SemiBold' };

export const Type = {
  display: { fontFamily: Fonts.strong, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: Fonts.strong, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: Fonts.strong, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: Fonts.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: Fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: Fonts.strong, fontSize: 12, lineHeight: 16 },
};

export const Elevation = { floating: { boxShadow: '0 8px 28px rgba(20, 32, 43, 0.18)' } };

export const Size = {
  /** The smallest thing that a gloved thumb hits. */
  touch: 48,
  desktopFrom: 900,
  /** From this window width, grids and tables have their full number of columns. */
  wideFrom: 1360,
  rail: 232,
  sidebar: 256,
  aside: 340,
  narrowPage: 720,
  page: 1200,
};
