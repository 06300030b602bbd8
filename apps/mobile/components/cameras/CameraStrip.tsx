import type { Camera } from '@roads/core';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { CameraTile } from './CameraTile';

const TILE_WIDTH = 160;

/** Cameras side by side, in the order given. Only those in view are loaded. */
export function CameraStrip({ cameras }: { cameras: readonly Camera[] }): ReactElement | null {
  if (cameras.length === 0) return null;
  return (
    <FlatList
      horizontal
      role="group"
      aria-label="Cameras"
      data={cameras}
      initialNumToRender={3}
      windowSize={2}
      contentContainerStyle={styles.strip}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <CameraTile camera={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ strip: { gap: SPACE.md }, cell: { width: TILE_WIDTH } });
