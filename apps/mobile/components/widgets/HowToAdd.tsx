import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';

const IOS_STEPS = [
  'Touch and hold an empty spot on your Home Screen.',
  'Tap Edit and Add Widget, or the plus button, then add Road Conditions.',
  'Touch and hold the new widget, tap Edit Widget, and choose a favorite camera.',
];

const ANDROID_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets, find Road Conditions, and drag Camera into place.',
  'Choose a favorite camera from the list.',
];

export function HowToAdd(): ReactElement {
  const isIos = Platform.OS === 'ios';
  return (
    <Card title="Add a widget" icon="add">
      {(isIos ? IOS_STEPS : ANDROID_STEPS).map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="strong" color="accent" tabular>
            {index + 1}
          </Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        {isIos && 'Widgets need iOS 17 or later. '}A widget refreshes at most every 15 minutes, when the phone
        allows, so check the time on its image. Tap it for the latest.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
