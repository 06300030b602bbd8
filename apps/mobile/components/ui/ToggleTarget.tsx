import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { haptic } from './haptics';
import { Touchable } from './Touchable';

export interface ToggleTargetProps {
  role: 'checkbox' | 'switch';
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** Makes a whole row the target of the switch or checkbox inside it. */
export function ToggleTarget({
  role,
  label,
  value,
  onChange,
  disabled,
  children,
}: ToggleTargetProps): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptic();
        onChange(!value);
      }}
    >
      <View aria-hidden pointerEvents="none">
        {children}
      </View>
    </Touchable>
  );
}
