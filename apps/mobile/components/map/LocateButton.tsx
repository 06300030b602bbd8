import { type Bounds, inBounds, type LatLon, type Region } from '@roads/core';
import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { locate } from '@/lib/map/locate';
import { boundsAround } from '@/lib/map/viewport';
import { showToast } from '@/lib/toast';

interface Props {
  region: Region;
  onFound: (point: LatLon, frame: Bounds) => void;
}

/** About half an hour's drive across. */
const NEARBY_SPAN = 0.4;

export function LocateButton({ region, onFound }: Props): ReactElement {
  const [busy, setBusy] = useState(false);
  const [denied, setDenied] = useState(false);
  const onWeb = Platform.OS === 'web';

  async function find(): Promise<void> {
    setBusy(true);
    const fix = await locate();
    setBusy(false);
    if (fix === 'denied') return setDenied(true);
    if (fix === 'unknown') return showToast("Your location can't be found right now.");
    if (inBounds(fix, region.bounds)) return onFound(fix, boundsAround([fix], NEARBY_SPAN));
    // Close up, a place that the feeds don't cover would look free of incidents.
    const { south, west, north, east } = region.bounds;
    onFound(fix, boundsAround([fix, [south, west], [north, east]]));
    showToast(`You're outside ${region.name}. You can change the state in Settings.`);
  }

  return (
    <>
      <IconButton floating icon="locate" label="Show my location" onPress={find} busy={busy} />
      <Sheet visible={denied} title="Location is off" onClose={() => setDenied(false)}>
        <Text>
          To see where you are on the map, allow location for this{' '}
          {onWeb ? "site in your browser's settings" : 'app in Settings'}. Your location stays on this device.
        </Text>
        {!onWeb && <Button label="Open Settings" onPress={openSettings} />}
      </Sheet>
    </>
  );
}
