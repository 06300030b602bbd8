import { router } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Screen, SearchField } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { createGroup, useGroups } from '@/lib/cameras/groups';
import { useSettings } from '@/lib/stores/settings';
import { AllPane } from './AllPane';
import { GroupNameSheet } from './GroupNameSheet';
import { FavoritesPane, GroupPane } from './SavedPanes';

export function CamerasTab(): ReactElement {
  const regionId = useSettings((settings) => settings.regionId);
  const groups = useGroups((state) => state.groups);
  const [chosen, setChosen] = useState('all');
  const [typed, setTyped] = useState('');
  const [isNaming, setNaming] = useState(false);
  const query = useDeferredValue(typed.trim());
  const group = groups.find(({ id }) => id === chosen);
  const shown = group || chosen === 'favorites' ? chosen : 'all';

  // A search left over from another tab would hide some of a group's cameras.
  function show(tab: string): void {
    setChosen(tab);
    setTyped('');
  }
  const tabs = [{ id: 'all', name: 'All' }, { id: 'favorites', name: 'Favorites' }, ...groups];
  return (
    <Screen scroll={false}>
      <View style={styles.controls}>
        <SearchField label="Search cameras" value={typed} onChangeText={setTyped} style={styles.search} />
        <Chip
          icon="folder"
          iconColor="accent"
          label="Groups"
          onPress={() => router.push('/cameras/groups')}
        />
      </View>
      <View style={styles.tabs}>
        <ChipRow label="Show">
          {tabs.map(({ id, name }) => (
            <Chip key={id} label={name} selected={id === shown} onPress={() => show(id)} />
          ))}
        </ChipRow>
      </View>
      {shown === 'all' && <AllPane key={regionId} query={query} onCreate={() => setNaming(true)} />}
      {shown === 'favorites' && <FavoritesPane query={query} />}
      {group && <GroupPane key={group.id} group={group} query={query} />}
      <GroupNameSheet
        visible={isNaming}
        onSave={(name) => show(createGroup(name))}
        onClose={() => setNaming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  search: { flex: 1, alignSelf: 'center' },
  tabs: { paddingVertical: SPACE.xs },
});
