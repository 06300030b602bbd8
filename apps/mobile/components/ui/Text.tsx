import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type TextVariant, TYPE } from '@/constants/type';
import { type Ink, useTheme } from '@/lib/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Ink;
  center?: boolean;
  /** Digits of equal width, for figures that change or line up. Inter widens hyphens too, so not for prose. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        { color: colors[color] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
