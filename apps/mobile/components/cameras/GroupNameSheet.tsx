import { type ReactElement, useState } from 'react';
import { Button, Sheet, TextField } from '@/components/ui';
import { type CameraGroup, LONGEST_NAME, nameFault } from '@/lib/cameras/group-rules';
import { useGroups } from '@/lib/cameras/groups';

const FAULTS = { empty: null, long: `Use ${LONGEST_NAME} characters or fewer`, taken: 'Name already used' };

interface Props {
  visible: boolean;
  /** The group to rename; left out for a new one. */
  group?: CameraGroup;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** What was typed is kept when the sheet is closed, until it is saved. */
export function GroupNameSheet({ visible, group, onSave, onClose }: Props): ReactElement {
  const [draft, setDraft] = useState<string>();
  const name = draft ?? group?.name ?? '';
  const fault = useGroups(({ groups }) => nameFault(groups, name, group?.id));

  function save(): void {
    if (fault) return;
    onSave(name);
    setDraft(undefined);
    onClose();
  }
  return (
    <Sheet visible={visible} title={group ? 'Rename group' : 'New group'} onClose={onClose}>
      <TextField
        label="Group name"
        value={name}
        onChangeText={setDraft}
        error={fault && FAULTS[fault]}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={save}
      />
      <Button label="Save" disabled={fault !== null} onPress={save} />
    </Sheet>
  );
}
