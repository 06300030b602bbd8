/** The web's own base map. */
export const BASE_PAINTS = {
  dark: {
    water: '#0c1a24',
    land: '#1c140e',
    home: '#2a2017',
    county: '#3a2e22',
    border: '#6d5d49',
    road: '#5c4e3e',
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
