import { type AccentName, ACCENTS, type Hue, HUES, type Scheme, SURFACES } from '@/constants/palette';

/** Any colour that text or an icon can take. */
export type Ink = Hue | 'text' | 'muted' | 'accent' | 'onFill';

export interface Theme {
  scheme: Scheme;
  colors: Record<Ink | keyof (typeof SURFACES)['dark'], string>;
}

/** An accent that this version doesn't have reads as amber. */
export function buildTheme(scheme: Scheme, accentName: string): Theme {
  const accent = Object.keys(ACCENTS).includes(accentName) ? (accentName as AccentName) : 'amber';
  const hues = Object.fromEntries(Object.entries(HUES).map(([hue, values]) => [hue, values[scheme]]));
  return {
    scheme,
    colors: { ...SURFACES[scheme], ...(hues as Record<Hue, string>), accent: ACCENTS[accent][scheme] },
  };
}

/** A wash of a solid colour, faint enough that the same colour still reads as text on it. */
export function tint(color: string): string {
  return `${color}1c`;
}
