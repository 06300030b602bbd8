import type { Hue, Scheme } from '@/constants/palette';
import type { Theme } from '@/lib/theme';

/** The web's own base map. */
export const BASE_PAINTS = {
  dark: {
    water: '#10222f',
    land: '#281e16',
    home: '#372b20',
    county: '#45382b',
    border: '#7d6c57',
    road: '#665745',
  },
  light: {
    water: '#c3dae7',
    land: '#e9e1d2',
    home: '#f9f5ec',
    county: '#e2d8c6',
    border: '#a0917b',
    road: '#c5b8a3',
  },
} as const;

/** The theme's hues are made for text. As thin lines, the light ones all look dark, and dark red looks pink. */
const LINE_PAINTS: Record<Scheme, Partial<Record<Hue, string>>> = {
  dark: { red: '#f0281e' },
  light: {
    red: '#e01b12',
    orange: '#e06a00',
    yellow: '#b08500',
    green: '#3f9a2c',
    teal: '#00998c',
    sky: '#1592dd',
    blue: '#2338c9',
    violet: '#8f52f0',
    pink: '#e0308f',
  },
};

export function linePaint(hue: Hue, { scheme, colors }: Theme): string {
  return LINE_PAINTS[scheme][hue] ?? colors[hue];
}

export const RADAR_OPACITY = 0.6;

/** By an echo's strength, from 1 to 3. They are see-through, and a stronger one lies on a weaker. */
export const ECHO_PAINTS = [
  { word: 'Light', fill: 'rgba(64, 180, 130, 0.26)' },
  { word: 'Moderate', fill: 'rgba(240, 205, 70, 0.34)' },
  { word: 'Heavy', fill: 'rgba(240, 100, 50, 0.45)' },
] as const;

export function echoFill(strength: number): string {
  return (ECHO_PAINTS[strength - 1] ?? ECHO_PAINTS[0]).fill;
}
