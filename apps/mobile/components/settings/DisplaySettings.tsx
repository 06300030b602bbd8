import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AccentPicker } from '@/components/store/AccentPicker';
import { RowGroup, Segmented, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { type Settings, useSettings } from '@/lib/stores/settings';

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="strong">{label}</Text>
      {children}
    </View>
  );
}

interface ChoiceProps<Key extends 'units' | 'mapStyle' | 'appearance'> {
  setting: Key;
  label: string;
  words: Record<Settings[Key], string>;
}

function Choice<Key extends 'units' | 'mapStyle' | 'appearance'>({
  setting,
  label,
  words,
}: ChoiceProps<Key>): ReactElement {
  const chosen = useSettings((settings) => settings[setting]);
  return (
    <Field label={label}>
      <Segmented
        label={label}
        options={Object.entries<string>(words).map(([value, word]) => ({ value, label: word }))}
        value={chosen}
        onChange={(value) => useSettings.setState({ [setting]: value })}
      />
    </Field>
  );
}

export function DisplaySettings(): ReactElement {
  return (
    <RowGroup title="Display">
      <Choice setting="units" label="Units" words={{ imperial: 'Miles, inches', metric: 'Kilometers, cm' }} />
      {Platform.OS === 'web' ? (
        <Field label="Map style">
          <Text variant="caption" color="muted">
            Standard. Satellite and hybrid maps are in the phone app.
          </Text>
        </Field>
      ) : (
        <Choice
          setting="mapStyle"
          label="Map style"
          words={{ standard: 'Standard', satellite: 'Satellite', hybrid: 'Hybrid' }}
        />
      )}
      <Choice
        setting="appearance"
        label="Appearance"
        words={{ dark: 'Dark', light: 'Light', system: 'System' }}
      />
      <Field label="Accent color">
        <AccentPicker onLocked={() => router.push('/more/store')} />
      </Field>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
