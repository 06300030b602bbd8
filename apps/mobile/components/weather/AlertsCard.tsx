import { isWinterAlert, type Region, type TimeView, type WeatherAlert } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFeed } from '@/lib/feeds';
import { alertSpan, currentAlerts, SEVERITY_LOOKS } from '@/lib/weather/alerts';
import { useWeatherTime } from '@/lib/weather/zone';
import { openAlert } from './open';
import { SeverityBadge } from './SeverityBadge';
import { ShortList } from './ShortList';
import { useReach } from './useReach';
import { WeatherCard } from './WeatherCard';

const WHAT = 'weather alerts';

function AlertRow({ alert, view }: { alert: WeatherAlert; view: TimeView }): ReactElement {
  const { id, event, severity, areaDesc } = alert;
  const span = alertSpan(alert, view);
  return (
    <Touchable
      label={`${event}. ${SEVERITY_LOOKS[severity].word}. ${span}. ${areaDesc}`}
      onPress={() => openAlert(id)}
      style={styles.row}
    >
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="strong" style={styles.event}>
            {event}
          </Text>
          <SeverityBadge severity={severity} />
        </View>
        <Text variant="caption">{span}</Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {areaDesc}
        </Text>
      </View>
      <Icon name="forward" size={18} color="muted" />
    </Touchable>
  );
}

export function AlertsCard({ region }: { region: Region }): ReactElement {
  const { regionId, isNationwide, picker } = useReach(region, WHAT);
  const feed = useFeed('weather-alerts', regionId);
  const view = useWeatherTime(regionId);
  const alerts = currentAlerts(feed.rows ?? [], view.now).filter(
    ({ event }) => !isNationwide || isWinterAlert(event),
  );
  return (
    <WeatherCard
      title="Watches and warnings"
      icon="incidents"
      feed={feed}
      what={WHAT}
      controls={picker}
      note={[isNationwide && 'Winter alerts only', view.note].filter(Boolean).join(' · ')}
    >
      <ShortList
        key={String(isNationwide)}
        rows={alerts}
        what={WHAT}
        empty={`No current ${isNationwide ? 'winter ' : ''}watches or warnings are listed.`}
        renderRow={(alert) => <AlertRow alert={alert} view={view} />}
      />
    </WeatherCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  words: { flex: 1, gap: SPACE.xxs },
  title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.xxs },
  event: { flexShrink: 1 },
});
