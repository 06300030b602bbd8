import type { ReactElement } from 'react';
import { useTheme } from '@/lib/theme';
import type { CheckboxProps } from './Checkbox';

/** The browser's own box follows the theme, where Expo's is always white. */
export function Checkbox({ value, onChange, disabled }: CheckboxProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="checkbox"
      checked={value}
      disabled={disabled}
      onChange={({ target }) => onChange(target.checked)}
      style={{
        width: 22,
        height: 22,
        margin: 0,
        flexShrink: 0,
        accentColor: colors.accent,
        colorScheme: scheme,
      }}
    />
  );
}
