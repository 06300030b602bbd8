import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { type Ink, themedStyles } from '@/lib/theme';
import { haptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts instead of toggling. */
  selected?: boolean;
  count?: number;
  icon?: IconName;
  iconColor?: Ink;
}

export function Chip({ label, onPress, selected, count, icon, iconColor = 'text' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={count === undefined ? label : `${label}, ${count}`}
      selected={selected}
      feedback="fade"
      style={styles.target}
      onPress={() => {
        haptic();
        onPress();
      }}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? 'onFill' : iconColor} />}
        <Text variant="label" color={selected ? 'onFill' : 'text'}>
          {label}
        </Text>
        {count !== undefined && (
          <View style={styles.count}>
            <Text variant="overline" tabular>
              {count}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface RowProps {
  /** Names the group for a screen reader: "Filter by type". */
  label: string;
  /** Inside a padded Screen or List, runs out to the page's edges. */
  bleed?: boolean;
  children: ReactNode;
}

/** A sideways strip of chips or figure tiles. */
export function ChipRow({ label, bleed, children }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, bleed && styles.bleed]}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TARGET, justifyContent: 'center', borderRadius: RADIUS.pill },
  chip: {
    minHeight: 36,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm - SPACE.xxs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -SPACE.lg },
  row: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
}));
