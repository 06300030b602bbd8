import type { ReactElement } from 'react';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { useTheme } from '@/lib/theme';
import type { TimeFieldProps } from './TimeField';

/** A half-typed time is not saved, and leaving the field puts the saved one back. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      style={{
        minHeight: TARGET,
        paddingInline: SPACE.md,
        border: 'none',
        borderRadius: RADIUS.md,
        background: colors.raised,
        color: colors.text,
        fontFamily: FONTS.regular,
        fontSize: 16,
      }}
    />
  );
}
