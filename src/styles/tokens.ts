export const palette = {
  paper: '#f4f1e9',
  paperClear: '#f4f1e900',
  card: '#ffffff',
  muted: '#f6f2ec',
  edge: '#e5e7eb',
  fieldEdge: '#8b919c',
  ink: '#111827',
  quiet: '#4b5563',
  onDark: '#ffffff',
  teal: '#06756a',
  tealBright: '#08b8a2',
  tealTint: '#e1f6f3',
  bannerTop: '#0a8074',
  bannerFoot: '#066a60',
  bannerWell: '#055a52',
  amber: '#f4b41a',
  danger: '#b91c1c',
  farBelow: '#7f1d1d',
  below: '#b91c1c',
  belowBright: '#dc2626',
  belowTint: '#f7e4e4',
  above: '#c77700',
  aboveText: '#b45309',
  aboveTint: '#f8efe0',
  workout: '#6d5bd0',
  workoutTint: '#edebf9',
  meal: '#374151',
  steps: '#64748b',
  grid: '#d9dde3',
  /** Invisible, yet not clear: on Android a clear view lets a touch through to the gestures beneath it. */
  touchStop: '#ffffff01',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const;

export const gaps = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20 } as const;

export const corners = { sm: 8, md: 12, card: 16, bar: 20, banner: 24 } as const;

export const textSizes = { axis: 12, caption: 13, body: 15, title: 18, figure: 22, heading: 30 } as const;

export const typefaces = { regular: 'Inter_400Regular', medium: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 12px rgba(0, 0, 0, 0.1)',
} as const;

export const metrics = { touch: 44, pageWidth: 720, barInset: 24, pressedOpacity: 0.6, disabledOpacity: 0.4 } as const;
