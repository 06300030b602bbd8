import { Checkbox as NativeCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/lib/theme';

export interface CheckboxProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ value, onChange, disabled }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeCheckbox
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      color={value ? colors.accent : colors.outline}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { width: 22, height: 22, borderRadius: RADIUS.sm } });
