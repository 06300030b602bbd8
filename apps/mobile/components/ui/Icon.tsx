import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/layout';
import { type Ink, tint, useTheme } from '@/lib/theme';
import { Glyph } from './Glyph';

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
  /** A colour from outside the theme, such as white on a pin or a photograph. */
  fixedColor?: string;
}

/** Always decoration: the words beside it, or its button's label, speak for it. */
export function Icon({ name, size = 20, color = 'text', fixedColor }: Props): ReactElement {
  const { colors } = useTheme();
  return <Glyph name={name} size={size} color={fixedColor ?? colors[color]} />;
}

/** An icon on a washed square of its own colour. */
export function IconTile({ name, size = 36, color = 'accent' }: Omit<Props, 'fixedColor'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint(colors[color]) }]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
  },
});
