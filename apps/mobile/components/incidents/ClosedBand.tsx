import { directionWords, type RoadEvent } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';

/** The red sign across the top of a card, for a road that is shut now. */
export function ClosedBand({ direction }: Pick<RoadEvent, 'direction'>): ReactElement {
  return (
    <View style={styles.band}>
      <Icon name="closed" size={16} fixedColor={FIXED.white} />
      <Text variant="label" style={styles.words}>
        {`Road closed ${directionWords(direction)}`.trim()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: FIXED.closedSign,
  },
  words: { flex: 1, color: FIXED.white, textTransform: 'uppercase', letterSpacing: 0.6 },
});
