import { roadWords } from '@roads/core';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  IconButton,
  MenuRow,
  Row,
  RowGroup,
  Screen,
} from '@/components/ui';
import { idOf, useSlots } from '@/lib/cameras/catalog';
import { type CameraGroup, renamed, withoutCameras, withoutGroup } from '@/lib/cameras/group-rules';
import { changeGroups, useGroups } from '@/lib/cameras/groups';
import { CameraPicker } from './CameraPicker';
import { fillOf } from './group-parts';
import { GroupNameSheet } from './GroupNameSheet';

const leave = (): void => (router.canGoBack() ? router.back() : router.replace('/cameras'));

function Editor({ group }: { group: CameraGroup }): ReactElement {
  const [step, setStep] = useState<'rename' | 'add' | 'delete' | null>(null);
  const slots = useSlots(group.cameraIds);
  const close = (): void => setStep(null);
  return (
    <Screen>
      <RowGroup>
        <MenuRow icon="edit" label="Rename" detail={group.name} onPress={() => setStep('rename')} />
        <MenuRow icon="add" label="Add cameras" detail={fillOf(group)} onPress={() => setStep('add')} />
      </RowGroup>
      {slots.length > 0 && (
        <RowGroup title="Cameras">
          {slots.map((slot) => {
            const [label, detail] =
              typeof slot === 'string'
                ? ['Saved camera', 'Not listed right now']
                : [slot.name, roadWords(slot)];
            return (
              <Row key={idOf(slot)} label={label} detail={detail}>
                <IconButton
                  icon="close"
                  color="muted"
                  label={`Remove ${label}`}
                  onPress={() => changeGroups(withoutCameras, [idOf(slot)], group.id)}
                />
              </Row>
            );
          })}
        </RowGroup>
      )}
      <Button variant="secondary" icon="trash" label="Delete group" onPress={() => setStep('delete')} />
      <GroupNameSheet
        visible={step === 'rename'}
        group={group}
        onSave={(name) => changeGroups(renamed, group.id, name)}
        onClose={close}
      />
      {step === 'add' && <CameraPicker group={group} onClose={close} />}
      <ConfirmDialog
        visible={step === 'delete'}
        title={`Delete ${group.name}?`}
        message="This can't be undone. Your favorites and other groups stay as they are."
        confirmLabel="Delete"
        destructive
        onCancel={close}
        onConfirm={() => {
          changeGroups(withoutGroup, group.id);
          leave();
        }}
      />
    </Screen>
  );
}

export function GroupEditor({ groupId }: { groupId: string }): ReactElement | null {
  const { groups, loaded } = useGroups();
  const group = groups.find(({ id }) => id === groupId);
  if (group) return <Editor group={group} />;
  if (!loaded) return null;
  return (
    <EmptyState icon="folder" title="This group is gone" action={{ label: 'Go back', onPress: leave }} />
  );
}
