import { formatAge, type Plow } from '@roads/core';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { openRoute } from '@/components/roads/open';
import { SegmentRow } from '@/components/roads/SegmentRow';
import { Button, IconButton, Row } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { useNow } from '@/lib/clock';
import type { MapFeeds } from '@/lib/map/feeds';
import { type PinLayer, plowWords } from '@/lib/map/marks';
import { themedStyles } from '@/lib/theme';
import { CameraPreview } from './CameraPreview';

/** An incident opens its own screen instead. */
export interface Choice {
  layer: Exclude<PinLayer, 'incidents'>;
  id: string;
}

function PlowAge({ plow }: { plow: Plow }): ReactElement {
  return (
    <Row
      icon="plow"
      iconColor="text"
      label={plowWords(plow)}
      detail={`Seen here ${formatAge(plow.updatedAt, useNow())}`}
    />
  );
}

function contentOf(
  { layer, id }: Choice,
  feeds: MapFeeds,
): { body: ReactElement; road?: { roadway: string; routeId: string | null } } | undefined {
  const chosen = (row: { id: string }): boolean => row.id === id;
  if (layer === 'cameras') {
    const camera = feeds.cameras.rows?.find(chosen);
    return camera && { body: <CameraPreview key={id} camera={camera} /> };
  }
  if (layer === 'plows') {
    const plow = feeds.plows.rows?.find(chosen);
    return plow && { body: <PlowAge plow={plow} /> };
  }
  const segment = feeds.conditions.rows?.find(chosen);
  return segment && { body: <SegmentRow segment={segment} />, road: segment };
}

/** It scrolls before it takes over half of the map, except where that would leave nothing to read. */
const LEAST_HEIGHT = 220;

interface Props {
  choice: Choice;
  feeds: MapFeeds;
  onClose: () => void;
}

/**
 * A card over the foot of the map, which follows its row through each refresh. The maps' own callouts
 * won't do: Android's is a still bitmap, in which a picture that loads later never appears.
 */
export function Callout({ choice, feeds, onClose }: Props): ReactElement | null {
  const styles = useStyles();
  const maxHeight = Math.max(LEAST_HEIGHT, useWindowDimensions().height * 0.45);
  const content = contentOf(choice, feeds);
  if (!content) return null;
  const { roadway, routeId } = content.road ?? {};
  return (
    <View
      role="region"
      aria-label="Selected on the map"
      aria-live="polite"
      style={[styles.callout, { maxHeight }]}
    >
      <IconButton floating icon="close" color="text" label="Close" onPress={onClose} style={styles.close} />
      <View style={styles.card}>
        <ScrollView>{content.body}</ScrollView>
        {routeId && (
          <Button variant="plain" label={`See all of ${roadway}`} onPress={() => openRoute(routeId)} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  callout: { flexShrink: 1, gap: SPACE.sm, pointerEvents: 'box-none' },
  close: { alignSelf: 'flex-end' },
  card: {
    flexShrink: 1,
    borderRadius: RADIUS.md,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: FIXED.shadow,
  },
}));
