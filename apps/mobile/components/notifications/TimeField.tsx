import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui';
import { useTheme } from '@/lib/theme';

export interface TimeFieldProps {
  label: string;
  /** 24-hour, as "22:30". */
  value: string;
  onChange: (value: string) => void;
}

/** A day on which no clock changes, so that every time exists. */
const ANY_DAY = new Date(2024, 0, 15);

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { scheme, colors } = useTheme();
  const picker = {
    mode: 'time',
    value: parse(value, 'HH:mm', ANY_DAY),
    onValueChange: (_: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        themeVariant={scheme}
        accentColor={colors.accent}
      />
    );
  }
  const shown = format(picker.value, 'h:mm a');
  return (
    <Button
      variant="secondary"
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
