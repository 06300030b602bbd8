import { formatTime, regionOf, subjectOf } from '@roads/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  EmptyState,
  IconTile,
  List,
  Screen,
  SectionHeading,
  Text,
  Touchable,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { useRegion } from '@/lib/feeds';
import { useUnreadCount } from '@/lib/push';
import { destinationOf } from '@/lib/push/destination';
import { markRead, type Update, useInbox } from '@/lib/push/inbox';
import { themedStyles } from '@/lib/theme';
import { AlertStatus } from './AlertStatus';
import { lookOfMessage } from './message-look';

const UpdateRow = memo(function UpdateRow({ message, read }: Update): ReactElement {
  const styles = useStyles();
  const time = formatTime(message.createdAt, useTimeView(useRegion(regionOf(subjectOf(message)))?.timeZone));
  const { icon, hue } = lookOfMessage(message);
  const spoken = [!read && 'Unread', message.title, message.body, time, message.muted && 'Silenced'];
  function open(): void {
    markRead(({ id }) => id === message.id);
    if (message.kind !== 'test') router.push(destinationOf(message));
  }
  return (
    <Touchable label={spoken.filter(Boolean).join(', ')} style={styles.row} onPress={open}>
      <IconTile name={icon} color={hue} />
      <View style={styles.words}>
        <Text variant="strong">{message.title}</Text>
        <Text numberOfLines={4}>{message.body}</Text>
        <View style={styles.marks}>
          <Text variant="caption" color="muted">
            {time}
          </Text>
          {!read && <Badge label="Unread" color="accent" />}
          {message.muted && <Badge label="Silenced" icon="moon" />}
        </View>
      </View>
    </Touchable>
  );
});

export function Updates(): ReactElement {
  const styles = useStyles();
  const updates = useInbox((inbox) => inbox.updates);
  const unread = useUnreadCount();
  return (
    <Screen scroll={false}>
      <List
        data={updates}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <UpdateRow {...item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlertStatus />
            {updates.length > 0 && (
              <SectionHeading title={unread > 0 ? `${unread} unread` : 'All read'}>
                <Button
                  variant="plain"
                  label="Mark all read"
                  disabled={unread === 0}
                  onPress={() => markRead(() => true)}
                />
              </SectionHeading>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="inbox"
            title="No updates yet"
            message="Track an incident or choose your routes, and every change is listed here."
            action={{ label: 'Set up alerts', onPress: () => router.push('/more/notifications') }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: { paddingTop: SPACE.lg },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    marginBottom: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: SPACE.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
}));
