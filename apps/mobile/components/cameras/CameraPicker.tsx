import { roadWords } from '@roads/core';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CheckboxRow, Divider, List, SearchField, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { idOf, useCameraSearch } from '@/lib/cameras/catalog';
import type { CameraGroup } from '@/lib/cameras/group-rules';
import { NoMatch } from './CameraGrid';
import { fillOf } from './group-parts';
import { useMembership } from './useMembership';

export function CameraPicker({ group, onClose }: { group: CameraGroup; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const { feed, cameras } = useCameraSearch(query);
  const { setMember, limitNotice } = useMembership();
  return (
    <Sheet visible tall title={`Add to ${group.name}`} onClose={onClose}>
      <SearchField
        label="Search cameras to add"
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <List
        key={query}
        data={cameras}
        keyExtractor={idOf}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatch query={query} feed={feed} />}
        renderItem={({ item }) => (
          <CheckboxRow
            label={item.name}
            detail={item.disabled ? `${roadWords(item)} · Out of service` : roadWords(item)}
            value={group.cameraIds.includes(item.id)}
            onChange={(isMember) => setMember(group, item.id, isMember)}
          />
        )}
      />
      <Divider />
      <View style={styles.foot}>
        {limitNotice}
        <View style={styles.tally}>
          <Text color="muted">{fillOf(group)}</Text>
          <Button label="Done" onPress={onClose} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
  list: { paddingHorizontal: 0 },
  foot: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  tally: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
