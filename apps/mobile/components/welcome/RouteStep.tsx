import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteChecklist } from '@/components/notifications/RouteChecklist';
import { Button, IconButton, Screen, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMyRoutes } from '@/lib/stores/my-routes';

export function RouteStep({ onBack, onDone }: { onBack: () => void; onDone: () => void }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const hasRoutes = useMyRoutes(({ routes }) => routes.length > 0);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]}>
      <Screen scroll={false}>
        <View style={styles.head}>
          <IconButton icon="back" label="Back" onPress={onBack} />
          <Text variant="title" role="heading" style={styles.fill}>
            Pick your routes
          </Text>
        </View>
        <Text color="muted" style={styles.intro}>
          They come first in the app, and you hear of new incidents on them.
        </Text>
        <RouteChecklist />
        <Button
          label={hasRoutes ? 'Done' : 'Skip for now'}
          variant={hasRoutes ? 'primary' : 'secondary'}
          onPress={onDone}
          style={[styles.finish, { marginBottom: bottom + SPACE.md }]}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs, paddingTop: SPACE.md },
  intro: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  finish: { marginHorizontal: SPACE.lg, marginTop: SPACE.md },
});
