export type Scheme = 'dark' | 'light';

export const SURFACES = {
  dark: {
    page: '#120905',
    bar: '#170d08',
    card: '#1f130c',
    raised: '#2b1f16',
    pressed: '#3d2919',
    hairline: 'rgba(255, 255, 255, 0.08)',
    outline: '#7d7060',
    text: '#ece3d6',
    muted: '#ab9d8a',
    /** Text and icons on a fill of the accent or of any hue. */
    onFill: '#1a0f07',
  },
  light: {
    page: '#f6f0e6',
    bar: '#fcf8f1',
    card: '#ffffff',
    raised: '#efe6d8',
    pressed: '#e6d8c2',
    hairline: 'rgba(43, 26, 12, 0.12)',
    outline: '#8f8170',
    text: '#24160b',
    muted: '#655847',
    onFill: '#ffffff',
  },
} as const;

/** Colours that are the same in both schemes: over photographs and maps, and on road signs. */
export const FIXED = {
  white: '#ffffff',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: '0 4px 16px rgba(0, 0, 0, 0.35)',
  closedSign: '#c1201b',
  interstateBlue: '#1c4598',
} as const;

/** Each reads as text on every surface of its scheme. The light value also takes a white icon, as on a pin. */
export const HUES = {
  red: { dark: '#ff8378', light: '#b71c17' },
  orange: { dark: '#ff9d57', light: '#9f4100' },
  yellow: { dark: '#efc94c', light: '#755a00' },
  green: { dark: '#5fd08a', light: '#146a38' },
  teal: { dark: '#55d0c4', light: '#08675f' },
  sky: { dark: '#8fd3f7', light: '#0a618b' },
  blue: { dark: '#82adff', light: '#1f52c0' },
  violet: { dark: '#bda2ff', light: '#653dc2' },
  pink: { dark: '#f78fc6', light: '#a6206b' },
  gray: { dark: '#b8ada0', light: '#605850' },
} as const;
export type Hue = keyof typeof HUES;

/** Amber is everyone's; the Store unlocks the rest. */
export const ACCENTS = {
  amber: { label: 'Amber', dark: '#e69c3a', light: '#8f4f00' },
  glacier: { label: 'Glacier', dark: '#7cc4f2', light: '#0c5f93' },
  pine: { label: 'Pine', dark: '#74c98f', light: '#1c6839' },
  alpenglow: { label: 'Alpenglow', dark: '#f593a4', light: '#a82849' },
  lupine: { label: 'Lupine', dark: '#b6a2f7', light: '#5f41b8' },
} as const;
export type AccentName = keyof typeof ACCENTS;
