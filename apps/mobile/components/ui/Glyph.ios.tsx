import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { ICONS } from '@/constants/icons';
import type { GlyphProps } from './Glyph';

export const GLYPH_FONT = {};

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return <SymbolView name={ICONS[name].symbol} size={size} tintColor={color} accessibilityElementsHidden />;
}
