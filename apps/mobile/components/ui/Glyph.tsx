import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { type IconName, ICONS } from '@/constants/icons';

export interface GlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export const GLYPH_FONT = MaterialIcons.font;

export function Glyph({ name, size, color }: GlyphProps): ReactElement {
  return <MaterialIcons name={ICONS[name].glyph} size={size} color={color} aria-hidden />;
}
