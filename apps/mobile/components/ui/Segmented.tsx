import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { themedStyles } from '@/lib/theme';
import { haptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            selected={selected}
            feedback="fade"
            style={styles.target}
            onPress={() => {
              haptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="label" color={selected ? 'onFill' : 'text'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    // Large text takes a second line, where shrinking would break its words.
    flexWrap: 'wrap',
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    backgroundColor: colors.raised,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TARGET, padding: SPACE.xs, borderRadius: RADIUS.md },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md - SPACE.xs,
    borderCurve: 'continuous',
  },
  selected: { backgroundColor: colors.accent },
}));
