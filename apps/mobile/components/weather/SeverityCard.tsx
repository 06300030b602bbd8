import { formatTime, type Region } from '@roads/core';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ErrorState, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import { useFeed } from '@/lib/feeds';
import { themedStyles } from '@/lib/theme';
import { IMPACTS } from '@/lib/weather/severity';
import { WeatherCard } from './WeatherCard';

export function SeverityCard({ region }: { region: Region }): ReactElement {
  const styles = useStyles();
  const feed = useFeed('severity-index', region.id);
  const view = useTimeView(region.timeZone);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const index = feed.rows?.[0];
  const broken = index?.imageUrl === failedUrl;

  function refresh(): Promise<void> {
    setFailedUrl(null);
    return feed.refresh();
  }

  return (
    <WeatherCard
      title="Severity index"
      icon="gauge"
      feed={{ ...feed, refresh }}
      what="severity maps"
      note="A forecast of impacts, not a warning"
      broken={broken}
    >
      {!index && <Text>There is no severity map right now.</Text>}
      {broken && (
        <ErrorState icon="image" title="Image unavailable" action={{ label: 'Retry', onPress: refresh }} />
      )}
      {index && !broken && (
        <>
          <Image
            testID="severity-map"
            source={{ uri: index.imageUrl }}
            accessible
            accessibilityLabel="Map of the Winter Storm Severity Index"
            contentFit="contain"
            onError={() => setFailedUrl(index.imageUrl)}
            style={styles.map}
          />
          <View role="list" aria-label="Legend" style={styles.legend}>
            {IMPACTS.map(({ word, fill }) => (
              <View key={word} role="listitem" style={styles.impact}>
                <View style={[styles.swatch, { backgroundColor: fill }]} />
                <Text variant="caption">{word}</Text>
              </View>
            ))}
          </View>
          <Text variant="label">
            {index.issuedAt ? `Issued ${formatTime(index.issuedAt, view)}` : 'No issue time given'}
          </Text>
        </>
      )}
    </WeatherCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.md, backgroundColor: colors.raised },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.xs },
  impact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  swatch: {
    width: SPACE.md,
    height: SPACE.md,
    borderRadius: SPACE.xxs,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
