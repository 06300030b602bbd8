import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, SearchField, Segmented } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useSettings } from '@/lib/stores/settings';
import { ConditionsPane } from './ConditionsPane';
import { PlannedPane } from './PlannedPane';
import { RoutesPane } from './RoutesPane';

const PANES = { Routes: RoutesPane, Conditions: ConditionsPane, Planned: PlannedPane };
type PaneName = keyof typeof PANES;
const OPTIONS = (Object.keys(PANES) as PaneName[]).map((name) => ({ value: name, label: name }));

/** One search serves all three lists, so a road can be followed from one to the next. */
export function RoadsTab(): ReactElement {
  const regionId = useSettings((settings) => settings.regionId);
  const [shown, setShown] = useState<PaneName>('Routes');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const Pane = PANES[shown];
  return (
    <Screen scroll={false}>
      <View testID="roads" style={styles.fill}>
        <View style={styles.controls}>
          <Segmented label="Show" options={OPTIONS} value={shown} onChange={setShown} />
          <SearchField label="Search by route or place" value={typed} onChangeText={setTyped} />
        </View>
        <Pane key={regionId} query={query} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
