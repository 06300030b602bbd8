import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { type Ink, useTheme } from '@/lib/theme';
import { haptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Common {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANTS = {
  primary: { fill: 'accent', ink: 'onFill' },
  secondary: { fill: 'raised', ink: 'text' },
  danger: { fill: 'red', ink: 'onFill' },
  plain: { fill: null, ink: 'accent' },
} as const;

interface ButtonProps extends Common {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Said in place of the label, where that needs its subject: "Untrack I-70 westbound". */
  spokenLabel?: string;
}

function pressWithHaptic({ busy, onPress }: Common): () => void {
  return () => {
    if (busy) return;
    haptic();
    onPress();
  };
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spokenLabel, icon, variant = 'primary', disabled, busy, style } = props;
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={pressWithHaptic(props)}
      disabled={disabled}
      aria-busy={busy}
      feedback="fade"
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.plain, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Common {
  icon: IconName;
  color?: Ink;
  selected?: boolean;
  /** A round, raised button that floats over a map or picture. */
  floating?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, icon, color = 'accent', selected, floating, disabled, busy, style } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-label={label}
      onPress={pressWithHaptic(props)}
      disabled={disabled}
      selected={selected}
      aria-busy={busy}
      style={[styles.round, floating && { backgroundColor: colors.card, boxShadow: FIXED.shadow }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
  },
  plain: { minHeight: TARGET, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
