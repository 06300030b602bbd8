import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { type Ink, tint, useTheme } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  color?: Ink;
  /** Filled with the colour, for what must not be missed. */
  solid?: boolean;
}

export function Badge({ label, icon, color = 'gray', solid }: Props): ReactElement {
  const { colors } = useTheme();
  const ink = solid ? 'onFill' : color;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? colors[color] : tint(colors[color]) }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
