import { type AccentName, ACCENTS, type Hue, HUES, type Scheme, SURFACES } from '@/constants/palette';

/** Any colour that text or an icon can take. */
export type Ink = Hue | 'text' | 'muted' | 'accent' | 'onFill';

export interface Theme {
  scheme: Scheme;
  colors: Record<Ink | keyof (typeof SURFACES)['dark'], string>;
}

export function buildTheme(scheme: Scheme, accent: AccentName): Theme {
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
