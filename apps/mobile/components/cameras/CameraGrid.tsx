import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FeedPlaceholder, List } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { idOf, type Slot } from '@/lib/cameras/catalog';
import type { FeedView } from '@/lib/feeds';
import { CameraTile, UnlistedTile } from './CameraTile';

const HALF_GAP = SPACE.md / 2;
/** Less than a row, since a tile loads its picture as soon as it is drawn. */
const DRAW_AHEAD = 80;
/** A camera that joins the top of the list is shown, not scrolled past. */
const UNANCHORED = { disabled: true };

function renderSlot({ item }: { item: Slot }): ReactElement {
  return (
    <View style={styles.cell}>
      {typeof item === 'string' ? <UnlistedTile id={item} /> : <CameraTile camera={item} />}
    </View>
  );
}

export function NoMatch({ query, feed }: { query: string; feed?: FeedView }): ReactElement {
  if (feed && feed.status !== 'ready') return <FeedPlaceholder feed={feed} what="cameras" />;
  if (query === '')
    return <EmptyState icon="cameraOff" color="gray" title="No cameras are listed right now" />;
  return <EmptyState title={`No cameras match “${query}”`} message="Try a route number or a place name." />;
}

interface Props {
  slots: Slot[];
  query: string;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  onRefresh?: () => void;
}

export function CameraGrid({ slots, query, header, footer, empty, onRefresh }: Props): ReactElement {
  return (
    <List
      key={query}
      data={slots}
      numColumns={2}
      keyExtractor={idOf}
      renderItem={renderSlot}
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={UNANCHORED}
      onRefresh={onRefresh}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.aside}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.aside}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.lg - HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
  aside: { gap: SPACE.xs, paddingHorizontal: HALF_GAP },
});
