import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws over every screen. On iOS a modal screen would otherwise cover it. */
export function Overlay({ modal = false, children }: { modal?: boolean; children: ReactNode }): ReactElement {
  const layer = <View style={[StyleSheet.absoluteFill, styles.layer]}>{children}</View>;
  if (Platform.OS !== 'ios') return layer;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>{layer}</FullWindowOverlay>;
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
