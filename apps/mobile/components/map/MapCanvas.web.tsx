import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ui';
import { AFTER_NO_ANSWER } from '@/lib/feeds/intervals';
import { BASE_PAINTS } from '@/lib/map/paints';
import { useTheme } from '@/lib/theme';
import type { MapCanvasProps } from './canvas';

type Loaded = { LeafletMap: ComponentType<MapCanvasProps> };

/** Leaflet is fetched when a map is first shown, so the other screens don't wait for it. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { scheme } = useTheme();
  const [loaded, setLoaded] = useState<Loaded | 'failed' | null>(null);
  useEffect(() => {
    let again: ReturnType<typeof setTimeout> | undefined;
    let isWanted = true;
    const load = (): Promise<void> =>
      import('./leaflet/LeafletMap').then(setLoaded, () => {
        setLoaded('failed');
        if (isWanted) again = setTimeout(() => void load(), AFTER_NO_ANSWER);
      });
    void load();
    return () => {
      isWanted = false;
      clearTimeout(again);
    };
  }, []);
  const reload = { label: 'Reload', onPress: () => window.location.reload() };
  return (
    <View style={[styles.ground, { backgroundColor: BASE_PAINTS[scheme].land }]}>
      {loaded === 'failed' ? (
        <ErrorState title="The map didn't load" message="It will try again in a moment." action={reload} />
      ) : (
        loaded && <loaded.LeafletMap {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ ground: { position: 'absolute', inset: 0, justifyContent: 'center' } });
