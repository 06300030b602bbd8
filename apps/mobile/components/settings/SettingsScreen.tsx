import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { MenuRow, RowGroup, Screen, Sheet } from '@/components/ui';
import { RegionPicker } from '@/components/welcome/RegionPicker';
import { useRegion } from '@/lib/feeds';
import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';

const STATE = 'State or province';

export function SettingsScreen(): ReactElement {
  const region = useRegion();
  const [isPicking, setPicking] = useState(false);
  return (
    <Screen>
      <RowGroup>
        <MenuRow icon="pin" label={STATE} detail={region?.name} onPress={() => setPicking(true)} />
      </RowGroup>
      <DisplaySettings />
      <DataSettings />
      <RowGroup>
        <MenuRow
          icon="info"
          label="About"
          detail="Version and data credits"
          onPress={() => router.push('/more/about')}
        />
      </RowGroup>
      <Sheet visible={isPicking} title={STATE} onClose={() => setPicking(false)}>
        <RegionPicker onPicked={() => setPicking(false)} />
      </Sheet>
    </Screen>
  );
}
