import { type ReactElement, useState } from 'react';
import { MenuRow, RowGroup } from '@/components/ui';
import { clearCache } from '@/lib/feeds';
import { showToast } from '@/lib/toast';
import { DeleteSheet } from './DeleteSheet';

async function clear(): Promise<void> {
  try {
    await clearCache();
    showToast('Cache cleared');
  } catch {
    showToast("The cache couldn't be cleared. Try again.");
  }
}

export function DataSettings(): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <RowGroup title="Data">
        <MenuRow
          icon="refresh"
          label="Clear cache"
          detail="Reloads road and weather reports. Your groups, favorites, tracking and settings stay."
          onPress={() => void clear()}
        />
        <MenuRow
          icon="trash"
          iconColor="red"
          label="Delete my data"
          detail="Removes what the server keeps to send you notifications."
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {isAsking && <DeleteSheet onClose={() => setAsking(false)} />}
    </>
  );
}
