import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '@/constants/layout';
import { useTheme } from '@/lib/theme';
import { haptic } from './haptics';
import { ListCell } from './ListCell';

/** The spinner waits for a promise that it returns. */
type Refresh = () => unknown;

/** The spinner shows only for a pull, so a refresh in the background never moves the page. */
function usePull(onRefresh: Refresh | undefined): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [pulling, setPulling] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function pull(): Promise<void> {
    haptic();
    setPulling(true);
    try {
      await onRefresh?.();
    } finally {
      setPulling(false);
    }
  }
  return (
    <RefreshControl
      refreshing={pulling}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}

/** iOS insets its scroll views by itself. */
function useFootRoom(): number {
  const { bottom } = useSafeAreaInsets();
  return SPACE.xl + (Platform.OS === 'ios' ? 0 : bottom);
}

const SCROLLING = {
  contentInsetAdjustmentBehavior: 'automatic',
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  // On the web this would blur the field whenever its results moved.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

interface ScreenProps {
  /** False gives an unpadded column that fills the page, to hold a `List` and any controls above it. */
  scroll?: boolean;
  onRefresh?: Refresh;
  children: ReactNode;
}

/** A page: a padded, scrolling column of cards that stays readable on a wide window. */
export function Screen({ scroll = true, onRefresh, children }: ScreenProps): ReactElement {
  const refreshControl = usePull(onRefresh);
  const paddingBottom = useFootRoom();
  if (!scroll) return <View style={[styles.column, styles.fill]}>{children}</View>;
  return (
    <ScrollView
      {...SCROLLING}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.column, styles.page, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

interface ListProps<T> extends Omit<FlashListProps<T>, 'onRefresh' | 'refreshing'> {
  onRefresh?: Refresh;
  ref?: Ref<FlashListRef<T>>;
}

/** A recycling list with the page's side padding and pull to refresh. Put it in `<Screen scroll={false}>`. */
export function List<T>({ onRefresh, contentContainerStyle, ...rest }: ListProps<T>): ReactElement {
  const refreshControl = usePull(onRefresh);
  const paddingBottom = useFootRoom();
  return (
    <FlashList
      {...SCROLLING}
      CellRendererComponent={ListCell}
      refreshControl={refreshControl}
      contentContainerStyle={StyleSheet.flatten([styles.list, { paddingBottom }, contentContainerStyle])}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  fill: { flex: 1 },
  page: { padding: SPACE.lg, gap: SPACE.lg },
  list: { paddingHorizontal: SPACE.lg },
});
