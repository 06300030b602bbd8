import { formatTime, type HistoryEntry, type TimeView, zonesDiffer } from '@roads/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { themedStyles } from '@/lib/theme';

const REASONS = {
  reported: 'Earliest report we have',
  updated: 'Updated',
  ended: 'Ended',
  resumed: 'Back again',
};

interface Props {
  history: HistoryEntry[];
  /** Entries after this are new to the user. */
  since: string | undefined;
  view: TimeView;
}

export function Timeline({ history, since, view }: Props): ReactElement {
  const styles = useStyles();
  const labelled = zonesDiffer(view.now, view.zone, view.readerZone);
  return (
    <Card title="Timeline" icon="history">
      {[...history].reverse().map(({ at, reason, text, textWithZone }) => {
        const isNew = since !== undefined && at > since;
        return (
          <View key={at + reason} accessible style={[styles.entry, isNew && styles.fresh]}>
            <View style={styles.when}>
              <Text variant="label" color="muted">{`${REASONS[reason]} · ${formatTime(at, view)}`}</Text>
              {isNew && <Badge solid color="accent" label="New" />}
            </View>
            <Text>{labelled ? textWithZone : text}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  entry: { gap: SPACE.xs, paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: colors.pressed },
  fresh: { borderLeftColor: colors.accent },
  when: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
}));
