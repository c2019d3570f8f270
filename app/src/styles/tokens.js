export const colors = {
  transparent: 'transparent',
  page: '#0A0A0F',
  sheet: '#13131A',
  card: '#1C1C26',
  control: '#242432',
  ink: '#F0EFE8',
  muted: '#9997A0',
  hint: '#8E8C97',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  onAccent: '#000000',
  success: '#34C97E',
  info: '#6AA7E6',
  danger: '#F07878',
  accentTint: 'rgba(201,168,76,0.18)',
  successTint: 'rgba(52,201,126,0.15)',
  infoTint: 'rgba(74,144,217,0.15)',
  dangerTint: 'rgba(224,82,82,0.15)',
  mutedTint: 'rgba(255,255,255,0.05)',
  hairline: 'rgba(255,255,255,0.07)',
  edge: 'rgba(255,255,255,0.13)',
  outline: '#74727E',
  scrim: 'rgba(0,0,0,0.8)',
};

export const mapColors = {
  sea: '#0B111C',
  shallows: '#101A2A',
  abroad: '#1A1C25',
  land: '#272935',
  border: '#3B3D4A',
  lifted: '#413A28',
  liftedBorder: '#8A763D',
  town: '#B4B2BA',
};

export const gradients = {
  accent: [colors.accent, colors.accentBright],
  card: [colors.card, colors.sheet],
  wash: ['rgba(201,168,76,0.15)', 'rgba(201,168,76,0.05)'],
  edge: ['rgba(10,10,15,0)', colors.page],
  page: [colors.page, colors.sheet],
};

export const typeScale = {
  hero: { size: 34, line: 40, tracking: -1.2 },
  amount: { size: 30, line: 36, tracking: -0.8 },
  title: { size: 26, line: 32, tracking: -0.6 },
  heading: { size: 18, line: 24, tracking: -0.2 },
  strong: { size: 16, line: 22 },
  body: { size: 14, line: 20 },
  label: { size: 13, line: 18, tracking: 1.6 },
  small: { size: 12, line: 17 },
  tag: { size: 11, line: 15, tracking: 0.5 },
};

export const radii = { tag: 6, tile: 12, field: 16, card: 20, dialog: 28, pill: 30, sheet: 32 };

/** How wide the app grows in a wide window. */
export const columnWidth = 560;
