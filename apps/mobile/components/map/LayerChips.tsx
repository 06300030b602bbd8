import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import type { MapFeeds } from '@/lib/map/feeds';
import { LAYER_NAMES, LAYERS, useLayers } from '@/lib/map/layers';

/** A layer that the agency doesn't publish has no chip; the legend says so. */
export function LayerChips({ feeds }: { feeds: MapFeeds }): ReactElement {
  const layers = useLayers();
  return (
    <View style={styles.strip}>
      <ChipRow label="Map layers">
        {LAYER_NAMES.filter((layer) => feeds[layer].status !== 'unpublished').map((layer) => (
          <Chip
            key={layer}
            {...LAYERS[layer]}
            count={layer === 'radar' ? undefined : feeds[layer].rows?.length}
            selected={layers[layer]}
            onPress={() => useLayers.setState({ [layer]: !layers[layer] })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { alignSelf: 'flex-start', maxWidth: '100%' } });
