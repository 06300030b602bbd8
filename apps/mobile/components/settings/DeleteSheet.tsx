import type { ReactElement } from 'react';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useAction } from '@/lib/action';
import { statusOf } from '@/lib/api';
import { deleteMyData } from '@/lib/push';

/** Asks first, and then stays open until the server's answer, so that a failure can't be missed. */
export function DeleteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending, isSuccess, error } = useAction(deleteMyData);
  return (
    <Sheet visible title="Delete my data" onClose={isPending ? () => undefined : onClose}>
      {isSuccess ? (
        <Notice
          icon="checkCircle"
          color="green"
          title="Deleted from the server"
          message="Notifications are off. Turning them back on sends your routes and tracked incidents again."
        />
      ) : (
        <>
          <Text>
            The server will forget this device, with its routes, tracked incidents and messages. Notifications
            will turn off. What is saved on this device stays.
          </Text>
          {error && (
            <Notice
              icon="error"
              color="red"
              title="Your data may still be on the server"
              message={
                statusOf(error) === null
                  ? "The server can't be reached. Try again when you have a connection."
                  : "The server couldn't delete it. Try again later."
              }
            />
          )}
          <Button variant="danger" label="Delete from the server" onPress={mutate} busy={isPending} />
        </>
      )}
      <Button
        variant="secondary"
        label={isSuccess ? 'Done' : 'Cancel'}
        onPress={onClose}
        disabled={isPending}
      />
    </Sheet>
  );
}
