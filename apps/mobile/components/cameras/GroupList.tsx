import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Button, Card, EmptyState, Icon, IconButton, Screen, Text, Touchable } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/layout';
import { type CameraGroup, moved } from '@/lib/cameras/group-rules';
import { changeGroups, createGroup, useGroups } from '@/lib/cameras/groups';
import { editGroup, fillOf, noGroups } from './group-parts';
import { GroupNameSheet } from './GroupNameSheet';

function GroupRow({ group, isLast }: { group: CameraGroup; isLast: boolean }): ReactElement {
  const { id, name, position } = group;
  const step = (way: 'up' | 'down', to: number, disabled: boolean): ReactElement => (
    <IconButton
      icon={way}
      label={`Move ${name} ${way}`}
      disabled={disabled}
      onPress={() => changeGroups(moved, id, to)}
    />
  );
  return (
    <Card flush>
      <View style={styles.row}>
        <Sortable.Handle>
          <View testID={`drag ${name}`} style={styles.handle}>
            <Icon name="drag" color="muted" />
          </View>
        </Sortable.Handle>
        <Touchable label={`Edit ${name}, ${fillOf(group)}`} onPress={() => editGroup(id)} style={styles.name}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="muted">
            {fillOf(group)}
          </Text>
        </Touchable>
        {step('up', position - 1, position === 0)}
        {step('down', position + 1, isLast)}
      </View>
    </Card>
  );
}

export function GroupList(): ReactElement {
  const { groups, loaded } = useGroups();
  const [isNaming, setNaming] = useState(false);
  const create = (): void => setNaming(true);
  return (
    <Screen>
      {loaded && groups.length === 0 && <EmptyState {...noGroups(create)} />}
      {groups.length > 0 && (
        <>
          <Sortable.Grid
            data={groups}
            columns={1}
            rowGap={SPACE.sm}
            customHandle
            dragActivationDelay={0}
            // The handle does nothing else, so a quick first movement must not cancel the drag.
            dragActivationFailOffset={Infinity}
            activeItemScale={1.02}
            overDrag="vertical"
            onDragEnd={({ data, toIndex }) => changeGroups(moved, data[toIndex]?.id ?? '', toIndex)}
            renderItem={({ item }) => <GroupRow group={item} isLast={item === groups.at(-1)} />}
          />
          <Button icon="add" label="Create group" onPress={create} />
        </>
      )}
      <GroupNameSheet
        visible={isNaming}
        onSave={(name) => editGroup(createGroup(name))}
        onClose={() => setNaming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  handle: { width: TARGET, height: TARGET + SPACE.lg, alignItems: 'center', justifyContent: 'center' },
  name: { flex: 1, paddingVertical: SPACE.md },
});
