import { directionWords } from '@roads/core';
import { type ReactElement, useState } from 'react';
import { Button, ConfirmDialog, Icon, MenuRow, Row, RowGroup, SwitchRow, Touchable } from '@/components/ui';
import type { Landmark } from '@/lib/roads/landmarks';
import { stretchWords } from '@/lib/roads/summary';
import { addMyRoute, changeMyRoute, type MyRoute, removeMyRoute, useMyRoute } from '@/lib/stores/my-routes';
import type { ListedRoute } from './RouteRow';
import { StretchPicker } from './StretchPicker';

function alertWords({ alerts, conditions, direction }: MyRoute): string {
  if (!alerts) return 'Alerts off';
  const what = conditions ? 'Alerts for incidents and conditions' : 'Alerts for incidents';
  return direction ? `${what}, ${directionWords(direction)} only` : what;
}

/** Adds the route to My routes, and then holds its settings, folded away so that the reports stay near the top. */
export function FollowRoute({
  route,
  landmarks,
}: {
  route: ListedRoute;
  landmarks: Landmark[];
}): ReactElement {
  const mine = useMyRoute(route.id);
  const [isOpen, setOpen] = useState(false);
  const [asking, setAsking] = useState<'stretch' | 'remove' | null>(null);
  const close = (): void => setAsking(null);

  if (!mine) {
    const add = (): void => {
      addMyRoute(route);
      setOpen(true);
    };
    return <Button label="Add to My routes" icon="add" onPress={add} />;
  }
  const remove = (): void => {
    close();
    removeMyRoute(route.id);
  };
  return (
    <>
      <RowGroup>
        <Touchable
          label={`In My routes. ${alertWords(mine)}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        >
          <Row label="In My routes" detail={alertWords(mine)} icon={mine.alerts ? 'bell' : 'bellOff'}>
            <Icon name={isOpen ? 'up' : 'down'} color="muted" />
          </Row>
        </Touchable>
        {isOpen && (
          <SwitchRow
            label="Alerts"
            detail="New incidents of the types you chose in Notifications"
            value={mine.alerts}
            onChange={(alerts) => changeMyRoute(route.id, { alerts })}
          />
        )}
        {isOpen && (
          <SwitchRow
            label="Conditions alerts"
            detail="When the road turns worse, closes or reopens"
            value={mine.alerts && mine.conditions === true}
            disabled={!mine.alerts}
            onChange={(conditions) => changeMyRoute(route.id, { conditions })}
          />
        )}
        {isOpen && (
          <MenuRow
            label="Stretch"
            detail={mine.stretch ? stretchWords(mine.stretch) : 'Whole route'}
            onPress={() => setAsking('stretch')}
          />
        )}
        {isOpen && (
          <Button
            label="Remove from My routes"
            variant="plain"
            onPress={mine.stretch ? () => setAsking('remove') : remove}
          />
        )}
      </RowGroup>
      {asking === 'stretch' && (
        <StretchPicker
          landmarks={landmarks}
          onClose={close}
          onChoose={(stretch) => {
            close();
            changeMyRoute(route.id, { stretch });
          }}
        />
      )}
      <ConfirmDialog
        visible={asking === 'remove'}
        title={`Remove ${route.label}?`}
        message="Its alerts stop, and the stretch you chose is forgotten."
        confirmLabel="Remove"
        destructive
        onConfirm={remove}
        onCancel={close}
      />
    </>
  );
}
