export const color = {
  red: '#D62828',
  redPressed: '#B01F1F',
  redTint: '#FEE2E2',
  text: '#111111',
  secondary: '#5B6270',
  page: '#FFFFFF',
  onDark: '#FFFFFF',
  onDarkSecondary: '#D1D5DB',
  fill: '#F4F4F4',
  fillPressed: '#E5E7EB',
  outline: '#E5E7EB',
  rule: '#F3F4F6',
  faint: '#7C8491',
  green: '#15803D',
  amber: '#B45309',
  scrim: 'rgba(17, 17, 17, 0.5)',
} as const;

export const tones = {
  moving: { text: '#1E40AF', fill: '#DBEAFE' },
  waiting: { text: '#92400E', fill: '#FEF3C7' },
  good: { text: '#166534', fill: '#DCFCE7' },
  trouble: { text: '#B91C1C', fill: '#FEE2E2' },
  finished: { text: '#111111', fill: '#E5E7EB' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { card: 12, tile: 16, round: 999 } as const;
export const size = { target: 44, control: 48, content: 720 } as const;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, color: color.secondary },
  small: { fontSize: 12, lineHeight: 16, color: color.secondary },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: color.secondary,
  },
  price: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bigPrice: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
} as const;
