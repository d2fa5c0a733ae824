/** Colors over photos and gradients, which are the same in both schemes. */
const fixedColors = {
  onMedia: '#FFFFFF',
  mediaOverlay: 'rgba(15, 23, 42, 0.62)',
  mediaBackground: '#000000',
  backdrop: 'rgba(2, 6, 23, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.1)',
  onTile: '#0F172A',
  onTileSecondary: '#475569',
  heart: '#FF4D6D',
  freeBadge: '#15803D',
  reservedBadge: '#B45309',
  neutralBadge: '#475569',
  dangerBadge: '#DC2626',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  page: '#FFFFFF',
  groupedPage: '#F8FAFC',
  card: '#FFFFFF',
  surface: '#F4F6F8',
  input: '#F2F3FA',
  border: '#E5E7EB',
  skeleton: '#E8ECF1',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  label: '#21357C',
  primary: '#0000FF',
  onPrimary: '#FFFFFF',
  accent: '#7C3AED',
  tint: '#E9EEFF',
  danger: '#C81E1E',
  dangerSurface: '#FEF2F2',
  success: '#15803D',
  warning: '#92400E',
  warningSurface: '#FFF4E5',
  tip: '#1E40AF',
  tipSurface: '#EFF6FF',
  incomingBubble: '#F2F2F7',
  outgoingBubble: '#E8EFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  page: '#0B1020',
  groupedPage: '#0B1020',
  card: '#151D33',
  surface: '#151D33',
  input: '#1B2440',
  border: '#2A3552',
  skeleton: '#1B2440',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  label: '#C7D2FE',
  primary: '#9C9CFF',
  onPrimary: '#0B1020',
  accent: '#C4B5FD',
  tint: '#1E2650',
  danger: '#F87171',
  dangerSurface: '#35161D',
  success: '#4ADE80',
  warning: '#FCD34D',
  warningSurface: '#33240F',
  tip: '#BFDBFE',
  tipSurface: '#14234A',
  incomingBubble: '#1B2440',
  outgoingBubble: '#252F66',
};

export const GRADIENTS = {
  brand: ['#0000FF', '#DC1FFF'],
  brandOnDark: ['#9C9CFF', '#E879F9'],
  price: ['#2B4BFF', '#6B2FFF', '#B515D6'],
};
