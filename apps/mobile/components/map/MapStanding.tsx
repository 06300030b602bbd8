import { capitalise, formatAge, formatTime, type Region } from '@roads/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cardStatusOf, FeedBanner, Notice, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTimeView } from '@/lib/clock';
import type { MapFeeds } from '@/lib/map/feeds';
import { type Layer, LAYER_NAMES, layerWords, useLayers } from '@/lib/map/layers';
import { mapStatus } from '@/lib/map/status';
import { themedStyles } from '@/lib/theme';

/** A map without one of these looks like clear roads. */
const ESSENTIAL: Layer[] = ['incidents', 'conditions'];

interface Props {
  region: Region;
  feeds: MapFeeds;
  refresh: () => Promise<void>;
  refreshing: boolean;
}

/** How old the map is, and what it lacks. */
export function MapStanding({ region, feeds, refresh, refreshing }: Props): ReactElement {
  const styles = useStyles();
  const view = useTimeView();
  const layers = useLayers();
  const shown = LAYER_NAMES.filter((layer) => layers[layer] && feeds[layer].status !== 'unpublished');
  const { loading, unavailable, ...status } = mapStatus(feeds, shown);
  const feed = { ...status, refresh, refreshing };
  const isLive = cardStatusOf({ ...feed, status: 'ready' }) === 'live';
  const scan = feeds.radar.rows?.[0];
  const isAlarming = unavailable.some((layer) => ESSENTIAL.includes(layer)) || status.asOf === undefined;
  const notes = [
    isLive && status.asOf && `${region.name} · updated ${formatAge(status.asOf, view.now)}`,
    !isAlarming && unavailable.length > 0 && `${capitalise(layerWords(unavailable))} unavailable`,
    loading.length > 0 && `Loading ${layerWords(loading)}…`,
    !layers.incidents && 'Incidents are hidden',
    layers.radar &&
      feeds.radar.rows &&
      (scan ? `Radar at ${formatTime(scan.frameAt, view)}` : 'No radar picture'),
  ];
  return (
    <>
      <FeedBanner feed={feed} />
      {isAlarming && unavailable.length > 0 && (
        <Notice
          icon="error"
          color="red"
          title="Data unavailable, retry"
          message={`Missing from the map: ${layerWords(unavailable)}.`}
          action={{ label: 'Retry', onPress: () => void refresh(), busy: refreshing }}
        />
      )}
      <View style={styles.notes}>
        {notes.map((note, index) =>
          note ? (
            <Text key={index} variant="caption" style={styles.note}>
              {note}
            </Text>
          ) : null,
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, pointerEvents: 'none' },
  note: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
