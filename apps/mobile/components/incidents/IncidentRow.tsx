import { capitalise, regionOf, type RoadEvent, roadWords, subjectWords } from '@roads/core';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Icon, IconButton, RouteShield, Text, Touchable } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { TYPE_LOOKS } from '@/constants/looks';
import { useTimeView } from '@/lib/clock';
import { useRegion } from '@/lib/feeds';
import { cautionsOf, isShutNow, spokenRow, startWords } from '@/lib/incidents/words';
import { toggleTracking, useTrackedIncident } from '@/lib/push';
import { useSettings } from '@/lib/stores/settings';
import { ClosedBand } from './ClosedBand';

export const IncidentRow = memo(function IncidentRow({ event }: { event: RoadEvent }): ReactElement {
  const region = useRegion(regionOf(event.id));
  const isElsewhere = useSettings(({ regionId }) => regionId !== regionOf(event.id));
  const view = useTimeView(region?.timeZone);
  const tracked = useTrackedIncident(event.id);
  const { word, icon, hue } = TYPE_LOOKS[event.type];
  const isActive = event.status === 'active';
  const notes = [
    !isActive && 'Ended',
    isActive && tracked && event.updatedAt > tracked.lastSeenUpdatedAt && 'Updated',
    isActive && !event.inEffect && 'Not in effect now',
    isElsewhere && (region?.sample ? 'Sample data' : region?.name),
    ...cautionsOf(event, view.now),
  ].filter((note) => typeof note === 'string');

  return (
    <Card flush style={styles.card}>
      {isShutNow(event) && <ClosedBand direction={event.direction} />}
      <View>
        <Touchable
          label={spokenRow(event, notes, view)}
          onPress={() => router.push({ pathname: '/incident/[id]', params: { id: event.id } })}
          style={styles.body}
        >
          <View style={styles.head}>
            <RouteShield routeId={event.routeId} />
            <View style={styles.grow}>
              <Text variant="heading">{roadWords(event)}</Text>
              {event.location !== '' && (
                <Text variant="caption" numberOfLines={2}>
                  {capitalise(event.location)}
                </Text>
              )}
            </View>
          </View>
          {event.description !== '' && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {event.description}
            </Text>
          )}
          <View style={styles.foot}>
            <Icon name={icon} size={16} color={hue} />
            <Text variant="label" color={hue}>
              {event.chainRule ? `${word} · ${event.chainRule.level}` : word}
            </Text>
            <Text variant="caption" color="muted" style={styles.time}>
              {startWords(event, view)}
            </Text>
          </View>
          {notes.length > 0 && (
            <View style={styles.foot}>
              {notes.map((note) => (
                <Badge key={note} label={note} color="yellow" />
              ))}
            </View>
          )}
        </Touchable>
        {(isActive || tracked) && (
          <IconButton
            icon={tracked ? 'starFilled' : 'star'}
            color={tracked ? 'accent' : 'muted'}
            label={`${tracked ? 'Untrack' : 'Track'}: ${subjectWords(event)}`}
            onPress={() => toggleTracking(event)}
            style={styles.star}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm },
  body: { gap: SPACE.sm, padding: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: TARGET - SPACE.sm },
  grow: { flex: 1 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  time: { marginLeft: 'auto' },
  star: { position: 'absolute', top: SPACE.sm, right: SPACE.xs },
});
