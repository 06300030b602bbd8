import { capitalise, directionWords, regionOf } from '@roads/core';
import { type ReactElement, useState } from 'react';
import { Button, MenuRow, RouteShield, RowGroup, Segmented, Sheet, SwitchRow, Text } from '@/components/ui';
import { useRegion } from '@/lib/feeds';
import { changeMyRoute, type MyRoute, removeMyRoute, useMyRoute, useMyRoutes } from '@/lib/stores/my-routes';
import { RouteChecklist } from './RouteChecklist';

const DIRECTIONS = [
  { value: null, label: 'Any' },
  { value: 'NB', label: 'North' },
  { value: 'SB', label: 'South' },
  { value: 'EB', label: 'East' },
  { value: 'WB', label: 'West' },
] as const;

function RouteRow({ route, onPress }: { route: MyRoute; onPress: () => void }): ReactElement {
  const { id, label, alerts, direction, stretch, conditions } = route;
  const parts = [
    useRegion(regionOf(id))?.name,
    alerts ? capitalise(directionWords(direction ?? 'both')) : 'Alerts off',
    stretch && `${stretch.from.name} to ${stretch.to.name}`,
    alerts && conditions && 'With conditions',
  ];
  return (
    <MenuRow
      label={label}
      detail={parts.filter(Boolean).join(' · ')}
      leading={<RouteShield routeId={id} />}
      onPress={onPress}
    />
  );
}

function RouteOptions({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const route = useMyRoute(id);
  if (!route) return null;
  return (
    <Sheet visible title={route.label} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          label="Alerts for this route"
          value={route.alerts}
          onChange={(alerts) => changeMyRoute(id, { alerts })}
        />
        <SwitchRow
          label="Road conditions"
          detail="Also when they turn worse, or the route closes or reopens"
          value={route.conditions ?? false}
          disabled={!route.alerts}
          onChange={(conditions) => changeMyRoute(id, { conditions })}
        />
      </RowGroup>
      <Segmented
        label="Direction"
        options={DIRECTIONS}
        value={route.direction ?? null}
        onChange={(direction) => changeMyRoute(id, { direction })}
      />
      <Text variant="caption" color="muted">
        Incidents in both directions, or with none given, are always included.
      </Text>
      <Button
        label="Remove from My routes"
        variant="secondary"
        icon="trash"
        onPress={() => {
          onClose();
          removeMyRoute(id);
        }}
      />
    </Sheet>
  );
}

export function RouteAlerts(): ReactElement {
  const routes = useMyRoutes((mine) => mine.routes);
  const region = useRegion();
  const [isChoosing, setChoosing] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  return (
    <>
      <RowGroup title="My routes" footer="You get one alert for each new incident on these routes.">
        {routes.map((route) => (
          <RouteRow key={route.id} route={route} onPress={() => setEditedId(route.id)} />
        ))}
        <MenuRow icon="add" label="Choose routes" detail={region?.name} onPress={() => setChoosing(true)} />
      </RowGroup>
      <Sheet tall visible={isChoosing} title="Choose routes" onClose={() => setChoosing(false)}>
        <RouteChecklist />
      </Sheet>
      {editedId !== null && <RouteOptions id={editedId} onClose={() => setEditedId(null)} />}
    </>
  );
}
