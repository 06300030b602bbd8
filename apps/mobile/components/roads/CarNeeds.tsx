import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, tint } from '@/lib/theme';

const MOST_SHOWN = 3;

/** The chain rules that bind a car, in the agency's words. */
export function CarNeeds({ rules }: { rules: string[] }): ReactElement | null {
  const styles = useStyles();
  if (rules.length === 0) return null;
  const others = rules.length - MOST_SHOWN;
  return (
    <View style={styles.box}>
      <View style={styles.heading}>
        <Icon name="car" size={16} color="sky" />
        <Text variant="overline" color="sky">
          Your car needs
        </Text>
      </View>
      {rules.slice(0, MOST_SHOWN).map((rule) => (
        <Text key={rule} variant="caption" numberOfLines={8}>
          {rule}
        </Text>
      ))}
      {others > 0 && <Text variant="label">{`And ${others} more under Chain rules`}</Text>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    gap: SPACE.xs,
    marginTop: SPACE.xs,
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: tint(colors.sky),
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
