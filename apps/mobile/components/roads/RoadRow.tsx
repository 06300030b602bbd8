import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { SPACE, TARGET } from '@/constants/layout';

interface Props {
  /** The row as one sentence. */
  label: string;
  leading: ReactNode;
  /** Left out for a row that leads nowhere. */
  onPress?: () => void;
  /** Where a press leads. */
  hint?: IconName | null;
  children: ReactNode;
}

/** The frame of every row about a road: a shield or icon, then lines of words. */
export function RoadRow({ label, leading, onPress, hint = 'forward', children }: Props): ReactElement {
  const face = (
    <>
      {leading}
      <View style={styles.words}>{children}</View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {face}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {face}
      {hint && (
        <View style={styles.hint}>
          <Icon name={hint} size={18} color="muted" />
        </View>
      )}
    </Touchable>
  );
}

export function Badges({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.badges}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  words: { flex: 1, gap: SPACE.xxs, alignSelf: 'center' },
  hint: { alignSelf: 'center' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingVertical: SPACE.xxs },
});
