export const colors = {
  page: '#0b0d12',
  card: '#171b23',
  raised: '#232936',
  line: '#303847',
  ink: '#f3f5fa',
  quiet: '#acb6c9',
  accent: '#38bdf8',
  accentSoft: '#70d5ff',
  onAccent: '#071b28',
  danger: '#ff8d9a',
  success: '#7dddb0',
  warning: '#f59e0b'
} as const

/** The colours offered for a board, with the names that a screen reader says. */
export const boardColors = [
  { name: 'Sky', value: colors.accent },
  { name: 'Mint', value: colors.success },
  { name: 'Lime', value: '#bef264' },
  { name: 'Amber', value: colors.warning },
  { name: 'Rose', value: colors.danger },
  { name: 'Orchid', value: '#f0abfc' },
  { name: 'Violet', value: '#a78bfa' },
  { name: 'Slate', value: colors.quiet }
] as const

export const radii = { sm: 6, md: 10, lg: 14, xl: 18, sheet: 24 } as const

export const fontSizes = {
  welcome: 32,
  empty: 28,
  header: 20,
  sheet: 18,
  section: 17,
  input: 16,
  row: 14,
  meta: 12,
  badge: 11
} as const

export const spacing = {
  gutter: 20,
  section: 17,
  card: 16,
  header: 60,
  row: 60,
  tab: 56,
  control: 48,
  chip: 44,
  tile: 70
} as const
