import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button, Card, IconTile, Overlay, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { FIXED } from '@/constants/palette';
import { askPermission, usePrompt } from '@/lib/push/permission';
import { system } from '@/lib/push/system';
import { UNBLOCK_WORDS } from './AlertStatus';

const PROMISES = [
  { icon: 'starFilled', color: 'accent', text: 'When an incident you track changes or ends' },
  { icon: 'road', color: 'sky', text: 'When something new is reported on your routes' },
  { icon: 'moon', color: 'violet', text: 'Only full closures during your quiet hours' },
] as const;

const close = (): void => usePrompt.setState({ showing: null });

function Dialog({ title, children }: { title: string; children: ReactNode }): ReactElement {
  if (Platform.OS !== 'ios')
    return (
      <Sheet visible title={title} onClose={close}>
        {children}
      </Sheet>
    );
  // iOS can't present a sheet from the root while a modal screen, such as an incident, is up.
  return (
    <Overlay modal>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
        <Card title={title}>{children}</Card>
      </ScrollView>
    </Overlay>
  );
}

export function PermissionPrompt(): ReactElement | null {
  const showing = usePrompt((prompt) => prompt.showing);
  if (showing === null) return null;
  if (showing === 'denied') {
    const { openSettings } = system;
    return (
      <Dialog title="Notifications blocked">
        <Text>What you follow is saved, and its updates show while the app is open. {UNBLOCK_WORDS}</Text>
        {openSettings && (
          <Button
            label="Open settings"
            onPress={() => {
              close();
              openSettings();
            }}
          />
        )}
        <Button label="OK" variant="secondary" onPress={close} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Get alerts when the app is closed">
      {PROMISES.map(({ icon, color, text }) => (
        <View key={text} style={styles.promise}>
          <IconTile name={icon} color={color} />
          <Text style={styles.words}>{text}</Text>
        </View>
      ))}
      <Text variant="caption" color="muted">
        No account is needed. Your device will ask you to confirm.
      </Text>
      <Button label="Allow notifications" onPress={() => void askPermission()} />
      <Button label="Not now" variant="secondary" onPress={close} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: FIXED.scrim },
  centered: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  promise: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
