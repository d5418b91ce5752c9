import type { TextStyle } from 'react-native';

export const colors = {
  lime: '#C8F000',
  limeWash: '#F7FEE7',
  ink: '#1A1A1A',
  muted: '#666666',
  page: '#F9F9F9',
  white: '#FFFFFF',
  hairline: '#F0F0F0',
  outline: '#D4D4D8',
  control: '#8A8A93',
  skeleton: '#E9EBEE',
  chosen: '#84C95C',
  success: '#4CAF50',
  danger: '#B91C1C',
  sheet: '#000000',
  sheetField: '#27272A',
  scrim: 'rgba(0, 0, 0, 0.55)',
} as const;

/** Text on its own tint, for chips, notices and icon discs. */
export const tones = {
  neutral: { text: '#52525B', ground: '#F0F0F0' },
  positive: { text: '#166534', ground: '#DCFCE7' },
  warning: { text: '#92400E', ground: '#FEF3C7' },
  danger: { text: colors.danger, ground: '#FEE2E2' },
  info: { text: '#075985', ground: '#E0F2FE' },
  lime: { text: colors.ink, ground: colors.lime },
  dark: { text: colors.white, ground: colors.ink },
} as const;
export type Tone = keyof typeof tones;

/** Parts take their colours from what they stand on: the page, or a black sheet. */
export const surfaces = {
  light: {
    text: colors.ink,
    muted: colors.muted,
    danger: colors.danger,
    positive: tones.positive.text,
    panel: colors.white,
    line: colors.hairline,
    outline: colors.outline,
    strong: colors.ink,
    onStrong: colors.white,
  },
  dark: {
    text: colors.white,
    muted: '#B4B4BC',
    danger: '#FCA5A5',
    positive: colors.lime,
    panel: colors.sheetField,
    line: '#3F3F46',
    outline: '#3F3F46',
    strong: colors.white,
    onStrong: colors.ink,
  },
} as const;

export const plateColors = {
  blue: { ground: '#0B3FB5', text: colors.white },
  green: { ground: '#8FE3A5', text: colors.ink },
  yellow: { ground: '#FFD21F', text: colors.ink },
  black: { ground: '#111111', text: colors.white },
  white: { ground: colors.white, text: colors.ink },
} as const;

export const gradients = {
  vehicle: [colors.limeWash, colors.white],
  membership: ['#ECFDF3', colors.white],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, group: 16, summary: 20, card: 24, sheet: 32, pill: 999 } as const;

export const sizes = { touch: 48, control: 56, tabBar: 68, column: 560 } as const;

export const shadows = {
  card: '0 2px 10px rgba(0, 0, 0, 0.05)',
  glow: '0 4px 14px rgba(200, 240, 0, 0.4)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.18)',
} as const;

export const typography = {
  figure: { fontSize: 32, lineHeight: 40, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  total: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
