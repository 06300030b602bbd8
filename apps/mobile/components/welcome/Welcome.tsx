import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { RegionPicker } from './RegionPicker';
import { RouteStep } from './RouteStep';

export function Welcome({ onDone }: { onDone: () => void }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [hasRegion, setHasRegion] = useState(false);
  if (hasRegion) return <RouteStep onBack={() => setHasRegion(false)} onDone={onDone} />;
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <Screen>
        <View style={styles.intro}>
          <Image
            source={require('@/assets/icon.png')}
            style={styles.mark}
            accessibilityLabel="Road Conditions"
          />
          <Text variant="display" role="heading">
            Where do you drive?
          </Text>
          <Text color="muted">
            Closures, chain control, road conditions and cameras, straight from the transportation department.
            You can change this later in Settings.
          </Text>
        </View>
        <RegionPicker onPicked={() => setHasRegion(true)} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  intro: { gap: SPACE.sm, paddingTop: SPACE.lg },
  mark: { width: 72, height: 72, borderRadius: RADIUS.lg },
});
