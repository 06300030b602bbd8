import type { Stretch } from '@roads/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, List, MenuRow, SearchField, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { type Landmark, stretchBetween } from '@/lib/roads/landmarks';
import { formatMileposts, useUnits } from '@/lib/units';

interface Props {
  landmarks: Landmark[];
  /** Null for the whole route. */
  onChoose: (stretch: Stretch | null) => void;
  onClose: () => void;
}

export function StretchPicker({ landmarks, onChoose, onClose }: Props): ReactElement {
  const units = useUnits();
  const [first, setFirst] = useState<Landmark | null>(null);
  const [query, setQuery] = useState('');
  const wanted = query.trim().toLowerCase();
  const found = landmarks.filter(({ name }) => name.toLowerCase().includes(wanted));

  function pick(place: Landmark): void {
    setQuery('');
    if (!first) setFirst(place);
    else if (first.name === place.name) setFirst(null);
    else if (first.extent.every((at) => place.extent.every((other) => other === at))) setFirst(place);
    else onChoose(stretchBetween(first, place));
  }

  return (
    <Sheet visible tall title="Choose your stretch" onClose={onClose}>
      <View style={styles.controls}>
        <Text role="status">
          {first
            ? `From ${first.name}. Now choose the other end.`
            : 'Choose one end. These places come from the agency’s reports, in road order.'}
        </Text>
        <SearchField label="Search places" value={query} onChangeText={setQuery} />
      </View>
      <List
        key={wanted}
        data={found}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <MenuRow
            label={item.name}
            detail={formatMileposts({ startMile: item.ends[0].mile, endMile: item.ends[1].mile }, units)}
            selected={item.name === first?.name}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title={
              landmarks.length > 0
                ? 'No places match your search.'
                : 'The agency names no places on this route right now.'
            }
          />
        }
      />
      <Button
        label="Use the whole route"
        variant="secondary"
        onPress={() => onChoose(null)}
        style={styles.whole}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: 0 },
  whole: { margin: SPACE.lg },
});
