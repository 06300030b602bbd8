import { type ReactElement, useState } from 'react';
import { CheckboxRow, MenuRow, RowGroup } from '@/components/ui';
import { withCamera } from '@/lib/cameras/group-rules';
import { changeGroups, createGroup, useGroups } from '@/lib/cameras/groups';
import { fillOf } from './group-parts';
import { GroupNameSheet } from './GroupNameSheet';
import { useMembership } from './useMembership';

export function GroupChooser({ cameraId }: { cameraId: string }): ReactElement {
  const groups = useGroups((state) => state.groups);
  const [isNaming, setNaming] = useState(false);
  const { setMember, limitNotice } = useMembership();
  return (
    <>
      {limitNotice}
      <RowGroup title="Add to group">
        {groups.map((group) => (
          <CheckboxRow
            key={group.id}
            label={group.name}
            detail={fillOf(group)}
            value={group.cameraIds.includes(cameraId)}
            onChange={(isMember) => setMember(group, cameraId, isMember)}
          />
        ))}
        <MenuRow icon="add" label="Create group" onPress={() => setNaming(true)} />
      </RowGroup>
      <GroupNameSheet
        visible={isNaming}
        onSave={(name) => changeGroups(withCamera, createGroup(name), cameraId)}
        onClose={() => setNaming(false)}
      />
    </>
  );
}
