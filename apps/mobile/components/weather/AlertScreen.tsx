import { regionOf } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FeedBanner, FeedPlaceholder, FeedStatus, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useFeed } from '@/lib/feeds';
import { alertSpan, hasExpired } from '@/lib/weather/alerts';
import { passagesOf } from '@/lib/weather/bulletin';
import { useWeatherTime } from '@/lib/weather/zone';
import { Bulletin } from './Bulletin';
import { openWeather } from './open';
import { SeverityBadge } from './SeverityBadge';

export function AlertScreen({ id }: { id: string }): ReactElement {
  const feed = useFeed('weather-alerts', regionOf(id));
  const view = useWeatherTime(regionOf(id));
  const alert = feed.rows?.find((row) => row.id === id);

  if (!alert || hasExpired(alert, view.now)) {
    return (
      <Screen>
        <FeedBanner feed={feed} zone={view.zone} />
        <FeedPlaceholder feed={feed} what="weather alerts" skeletons={3} />
        {feed.rows && (
          <EmptyState
            icon="weather"
            title={alert ? 'This alert has expired' : "This alert isn't in the latest list"}
            message="A newer one may have replaced it."
            action={{ label: 'See current alerts', onPress: openWeather }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Bulletin passages={passagesOf(alert)}>
      <View style={styles.head}>
        <SeverityBadge severity={alert.severity} />
        <Text variant="title" role="heading" aria-level={2}>
          {alert.event}
        </Text>
        <Text variant="strong">{alertSpan(alert, view)}</Text>
        <FeedStatus feed={feed} zone={view.zone} summary={view.note} />
      </View>
    </Bulletin>
  );
}

const styles = StyleSheet.create({ head: { gap: SPACE.xs } });
