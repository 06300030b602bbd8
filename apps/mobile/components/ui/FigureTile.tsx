import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { type Ink, themedStyles, useTheme } from '@/lib/theme';
import { haptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: number | string;
  icon: IconName;
  color: Ink;
  /** Makes the tile a filter. */
  onPress?: () => void;
  selected?: boolean;
}

/** A figure at a glance. Tiles share the width of a `ChipRow`, which scrolls when they don't fit. */
export function FigureTile({ label, value, icon, color, onPress, selected }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const spoken = `${label}, ${value}`;
  const style = [styles.tile, selected && { backgroundColor: colors[color] }];
  const face = (
    <>
      <View style={[styles.edge, { backgroundColor: colors[color] }]} />
      <View style={styles.figure}>
        <Icon name={icon} size={18} color={selected ? 'onFill' : color} />
        <Text variant="title" color={selected ? 'onFill' : 'text'} tabular>
          {value}
        </Text>
      </View>
      <Text variant="overline" color={selected ? 'onFill' : 'muted'}>
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={spoken} style={style}>
        {face}
      </View>
    );
  }
  return (
    <Touchable
      label={spoken}
      selected={selected}
      feedback="fade"
      style={style}
      onPress={() => {
        haptic();
        onPress();
      }}
    >
      {face}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  edge: { position: 'absolute', top: 0, left: 0, right: 0, height: 2 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
