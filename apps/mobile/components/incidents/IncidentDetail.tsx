import { asSentence, headline, regionOf, type RoadEvent, standingWords, subjectWords } from '@roads/core';
import { router, Stack, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NearbyCameras } from '@/components/cameras/NearbyCameras';
import { MiniMap } from '@/components/map/MiniMap';
import { AlertStatus } from '@/components/notifications/AlertStatus';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ErrorState,
  FeedStatus,
  MenuRow,
  Notice,
  RouteShield,
  RowGroup,
  Screen,
  Skeleton,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { TYPE_LOOKS } from '@/constants/looks';
import { SERVER_URL } from '@/lib/api';
import { useTimeView } from '@/lib/clock';
import { type IncidentView, useIncident, useRegion } from '@/lib/feeds';
import { useLastLook } from '@/lib/incidents/last-look';
import { share } from '@/lib/incidents/share';
import { cautionsOf, isShutNow, shareText } from '@/lib/incidents/words';
import { toggleTracking, useIsTracked } from '@/lib/push';
import { ClosedBand } from './ClosedBand';
import { ChainCard, FactsCard, ScheduleCard } from './IncidentFacts';
import { Timeline } from './Timeline';

function Known({ event, report }: { event: RoadEvent; report: IncidentView }): ReactElement {
  const { id, routeId } = event;
  const region = useRegion(regionOf(id));
  const view = useTimeView(region?.timeZone);
  const since = useLastLook(event, useIsFocused());
  const isTracked = useIsTracked(id);
  const isActive = event.status === 'active';
  const { word, icon, hue } = TYPE_LOOKS[event.type];
  const asOf = report.asOf ?? event.updatedAt;

  return (
    <>
      <Stack.Screen options={{ title: event.schedule ? 'Planned event' : 'Incident' }} />
      {!isActive && (
        <Notice color="gray" title="This incident has ended." message={standingWords(event, view)} />
      )}
      <View>
        <Card flush>
          {isShutNow(event) && <ClosedBand direction={event.direction} />}
          <View style={styles.summary}>
            <View style={styles.line}>
              <RouteShield routeId={routeId} />
              <View>
                <Badge label={word} icon={icon} color={isActive ? hue : 'gray'} />
              </View>
            </View>
            <Text variant="title" role="heading" aria-level={2}>
              {isActive ? headline(event) : subjectWords(event)}
            </Text>
            {cautionsOf(event, view.now).map((caution) => (
              <Badge key={caution} label={caution} icon="clock" color="yellow" />
            ))}
            {event.description !== '' && <Text selectable>{asSentence(event.description)}</Text>}
            <View style={styles.line}>
              {(isActive || isTracked) && (
                <Button
                  label={isTracked ? 'Untrack' : 'Track'}
                  icon={isTracked ? 'starFilled' : 'star'}
                  variant={isTracked ? 'secondary' : 'primary'}
                  onPress={() => toggleTracking(event)}
                  style={styles.grow}
                />
              )}
              {region && (
                <Button
                  label="Share"
                  icon="share"
                  variant="secondary"
                  style={styles.grow}
                  onPress={() =>
                    void share(shareText(event, { region, asOf, now: view.now, serverUrl: SERVER_URL }))
                  }
                />
              )}
            </View>
          </View>
        </Card>
        <FeedStatus feed={report} zone={view.zone} style={styles.status} />
      </View>
      {isTracked && isActive && <AlertStatus />}
      {isActive && event.chainRule && <ChainCard rule={event.chainRule} description={event.description} />}
      {isActive && event.schedule && <ScheduleCard event={event} view={view} />}
      <FactsCard event={event} view={view} />
      {report.history?.length ? <Timeline history={report.history} since={since} view={view} /> : null}
      <MiniMap label={`Map of ${subjectWords(event)}`} regionId={regionOf(id)} event={event} />
      <NearbyCameras event={event} />
      {routeId !== null && (
        <RowGroup>
          <MenuRow
            icon="route"
            label={`Everything on ${event.roadway}`}
            onPress={() => router.push({ pathname: '/route/[id]', params: { id: routeId } })}
          />
        </RowGroup>
      )}
      {region && (
        <Text variant="caption" color="muted" center>
          {region.credit}
        </Text>
      )}
    </>
  );
}

export function IncidentDetail({ id }: { id: string }): ReactElement {
  const report = useIncident(id);
  const { incident, status, refresh, refreshing } = report;
  return (
    <Screen onRefresh={refresh}>
      {incident && <Known key={id} event={incident} report={report} />}
      {status === 'loading' && <Skeleton label="Loading incident" count={3} height={160} />}
      {status === 'offline' && (
        <ErrorState
          icon="offline"
          title="Data unavailable, retry"
          message="The server didn't answer, and this incident isn't saved on this device."
          action={{ label: 'Retry', onPress: refresh, busy: refreshing }}
        />
      )}
      {status === 'unknown' && (
        <EmptyState
          icon="unknown"
          title="Incident not found"
          message="The link may be wrong, or the incident ended over a week ago."
          action={{ label: 'See current incidents', onPress: () => router.dismissTo('/incidents') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, padding: SPACE.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  grow: { flexGrow: 1 },
  status: { marginTop: SPACE.sm },
});
