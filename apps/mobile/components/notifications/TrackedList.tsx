import { formatAge, headline, subjectWords } from '@roads/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, RowGroup, Touchable } from '@/components/ui';
import { lookOfEvent } from '@/constants/looks';
import { useNow } from '@/lib/clock';
import { pushService, type TrackedIncident, useTracked } from '@/lib/push';

function TrackedRow({ incidentId: id, incident, endedAt, trackedAt }: TrackedIncident): ReactElement {
  const now = useNow();
  const title = incident ? (endedAt ? subjectWords : headline)(incident) : 'Tracked incident';
  const detail = endedAt
    ? `Ended ${formatAge(endedAt, now)}`
    : `Updated ${formatAge(incident?.updatedAt ?? trackedAt, now)}`;
  const look = incident && !endedAt ? lookOfEvent(incident) : null;
  return (
    <View style={styles.row}>
      <Touchable
        label={`${title}. ${detail}`}
        style={styles.grow}
        onPress={() => router.push({ pathname: '/incident/[id]', params: { id } })}
      >
        <Row label={title} detail={detail} icon={look?.icon ?? 'history'} iconColor={look?.hue ?? 'gray'} />
      </Touchable>
      <Button
        variant="plain"
        label="Untrack"
        spokenLabel={`Untrack ${title}`}
        onPress={() => void pushService.untrack(id)}
      />
    </View>
  );
}

export function TrackedList(): ReactElement {
  const tracked = useTracked();
  return (
    <RowGroup
      title="Tracked incidents"
      footer="You hear of every change to these. Ended ones leave after 24 hours."
    >
      {tracked.map((entry) => (
        <TrackedRow key={entry.incidentId} {...entry} />
      ))}
      {tracked.length === 0 && (
        <Row
          icon="star"
          iconColor="gray"
          label="Nothing tracked"
          detail="Tap the star on an incident to follow it."
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, grow: { flex: 1 } });
