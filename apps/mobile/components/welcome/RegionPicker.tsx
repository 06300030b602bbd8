import type { Region } from '@roads/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState, MenuRow, RowGroup, Skeleton } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useRegions } from '@/lib/feeds';
import { useSettings } from '@/lib/stores/settings';

const GROUPS: [title: string, holds: (region: Region) => boolean][] = [
  ['United States', ({ sample, country }) => !sample && country === 'US'],
  ['Canada', ({ sample, country }) => !sample && country === 'CA'],
  ['Just looking', ({ sample }) => sample],
];

/** The states and provinces on offer. A tap makes one the app's region. Put it in something that scrolls. */
export function RegionPicker({ onPicked }: { onPicked: () => void }): ReactElement {
  const { regions, status, refresh } = useRegions();
  const currentId = useSettings((settings) => settings.regionId);

  if (status === 'loading') return <Skeleton label="Loading states" count={5} height={56} />;
  if (!regions) {
    return (
      <ErrorState
        icon="offline"
        title="Data unavailable, retry"
        message="The list of states comes from the server, which can't be reached."
        action={{ label: 'Retry', onPress: refresh }}
      />
    );
  }

  const byName = [...regions].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <View style={styles.groups}>
      {GROUPS.filter(([, holds]) => byName.some(holds)).map(([title, holds]) => (
        <RowGroup key={title} title={title}>
          {byName.filter(holds).map(({ id, name, credit, sample }) => (
            <MenuRow
              key={id}
              label={name}
              detail={sample ? credit : undefined}
              selected={id === currentId || undefined}
              onPress={() => {
                useSettings.setState({ regionId: id });
                onPicked();
              }}
            />
          ))}
        </RowGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACE.md } });
