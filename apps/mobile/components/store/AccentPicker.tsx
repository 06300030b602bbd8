import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { ACCENTS } from '@/constants/palette';
import { SUPPORTER_PACK } from '@/lib/billing/billing';
import { FREE_ACCENT, useOwns } from '@/lib/billing/purchases';
import { useSettings } from '@/lib/stores/settings';
import { useTheme } from '@/lib/theme';

const SWATCH = 36;

/** `onLocked` answers a tap on a color that hasn't been bought. */
export function AccentPicker({ onLocked }: { onLocked: () => void }): ReactElement {
  const { scheme } = useTheme();
  const chosen = useSettings(({ accent }) => accent);
  const isSupporter = useOwns(SUPPORTER_PACK);
  return (
    <View role="group" aria-label="Accent color" style={styles.choices}>
      {Object.entries(ACCENTS).map(([accent, { label, [scheme]: backgroundColor }]) => {
        const isLocked = !isSupporter && accent !== FREE_ACCENT;
        return (
          <Touchable
            key={accent}
            label={isLocked ? `${label}, in the supporter pack` : label}
            selected={isLocked ? undefined : accent === chosen}
            onPress={isLocked ? onLocked : () => useSettings.setState({ accent })}
            style={styles.choice}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {isLocked ? (
                <Icon name="lock" size={16} color="onFill" />
              ) : (
                accent === chosen && <Icon name="check" color="onFill" />
              )}
            </View>
            <Text variant="caption">{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  choice: {
    flexGrow: 1,
    minWidth: TARGET,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.md,
  },
  swatch: {
    width: SWATCH,
    height: SWATCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
