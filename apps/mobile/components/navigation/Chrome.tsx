import { regionOf } from '@roads/core';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useRegion, useRegions } from '@/lib/feeds';
import { themedStyles } from '@/lib/theme';
import { Covered } from './Covered';

/** A detail speaks for the region of its own record, which may not be the one that the app is showing. */
function useMark(recordId: string | undefined): string | null {
  const current = useRegion();
  const own = useRegion(recordId && regionOf(recordId));
  const { server } = useRegions();
  if ((own ?? current)?.sample) return 'Sample data · not real conditions';
  return server?.replay ? 'Replay · a recording, not live' : null;
}

interface Props {
  recordId: string | undefined;
  headerShown: boolean;
  children: ReactNode;
}

function Marked({ recordId, headerShown, children }: Props): ReactElement {
  const styles = useStyles();
  const mark = useMark(recordId);
  const insets = useSafeAreaInsets();
  const clearsStatusBar = mark !== null && !headerShown;
  const remaining = useMemo(
    () => (clearsStatusBar ? { ...insets, top: 0 } : insets),
    [clearsStatusBar, insets],
  );
  return (
    <View style={styles.screen}>
      {mark !== null && (
        <View style={[styles.mark, clearsStatusBar && { paddingTop: insets.top + SPACE.xxs }]}>
          <Text variant="overline" color="violet" center>
            {mark}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

interface LayoutProps {
  route: { name: string; params?: { id?: string } };
  options: { headerShown?: boolean };
  children: ReactElement;
}

/** Every stack's `screenLayout`, so that no screen can pass made-up or recorded data off as live. */
export function chromeLayout({ route, options, children }: LayoutProps): ReactElement {
  return (
    <Covered>
      {route.name === '(tabs)' ? (
        children
      ) : (
        <Marked recordId={route.params?.id} headerShown={options.headerShown !== false}>
          {children}
        </Marked>
      )}
    </Covered>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1 },
  mark: { paddingVertical: SPACE.xxs, paddingHorizontal: SPACE.lg, backgroundColor: colors.raised },
}));
