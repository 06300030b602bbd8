import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Row, RowGroup, Screen } from '@/components/ui';
import { useRegions } from '@/lib/feeds';

const MAP_CREDIT = Platform.select({
  ios: 'Apple Maps',
  android: 'Google Maps',
  default:
    'Boundaries from the US Census Bureau and Natural Earth, both in the public domain. Towns from GeoNames, CC BY 4.0. Drawn with Leaflet.',
});

export function AboutScreen(): ReactElement {
  const { regions } = useRegions();
  const { name = '', version = 'unknown' } = Constants.expoConfig ?? {};
  return (
    <Screen>
      <RowGroup footer="Reports can lag behind the road. Always follow signs, flaggers and officers.">
        <Row icon="road" label={name} detail={`Version ${version}`} />
      </RowGroup>
      <RowGroup
        title="Road data"
        footer="This app is independent. None of these agencies runs or endorses it."
      >
        {regions ? (
          [...regions]
            .sort((a, b) => Number(a.sample) - Number(b.sample) || a.name.localeCompare(b.name))
            .map((region) => <Row key={region.id} label={region.name} detail={region.credit} />)
        ) : (
          <Row label="Not loaded yet" detail="The list of agencies comes from the server." />
        )}
      </RowGroup>
      <RowGroup title="Other credits">
        <Row
          label="Weather"
          detail="Alerts, snowfall, radar and the severity index come from NOAA's National Weather Service, and are in the public domain. NOAA does not endorse this app."
        />
        <Row label="Base map" detail={MAP_CREDIT} />
        <Row
          label="Font"
          detail="Inter, by the Inter Project Authors, under the SIL Open Font License 1.1."
        />
      </RowGroup>
    </Screen>
  );
}
