import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ErrorState, MenuRow, Row, RowGroup, Skeleton } from '@/components/ui';
import { useFavorite } from '@/lib/cameras/favorites';
import { isSample } from '@/lib/widgets/hand-over';
import { useWidgetSlots, WIDGET_LIMIT, type WidgetSlot } from '@/lib/widgets/slots';

const PLACES = Array.from({ length: WIDGET_LIMIT }, (_, index) => `Slot ${index + 1}`);

function SlotRow({ slot, place }: { slot: WidgetSlot; place: string }): ReactElement {
  const favorite = useFavorite(slot.cameraId);
  const detail = slot.size ? `${place}, ${slot.size}` : place;
  if (!favorite) {
    return (
      <Row
        icon="cameraOff"
        iconColor="gray"
        label="No longer a favorite"
        detail={`${detail}. Choose another camera on the widget, or remove it.`}
      />
    );
  }
  return (
    <MenuRow
      icon="camera"
      label={favorite.name}
      detail={isSample(favorite) ? `${detail}. A sample camera has no image for widgets.` : detail}
      onPress={() => router.push({ pathname: '/camera/[id]', params: { id: slot.cameraId } })}
    />
  );
}

export function SlotList(): ReactElement {
  const { data: slots, errorUpdateCount, refetch } = useWidgetSlots();
  if (!slots && errorUpdateCount === 0) return <Skeleton label="Loading widgets" height={240} />;
  if (!slots) {
    return (
      <ErrorState
        title="Your widgets couldn't be listed"
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }

  const waiting = slots.slice(WIDGET_LIMIT);
  return (
    <>
      <RowGroup
        title={`${slots.length - waiting.length} of ${WIDGET_LIMIT} slots in use`}
        footer={Platform.OS === 'ios' ? 'Widgets with the same camera and size share a slot.' : undefined}
      >
        {PLACES.map((place, index) => {
          const slot = slots[index];
          return slot ? (
            <SlotRow key={place} slot={slot} place={place} />
          ) : (
            <Row key={place} icon="widgets" iconColor="gray" label="Free" detail={place} />
          );
        })}
      </RowGroup>
      {waiting.length > 0 && (
        <RowGroup
          title={`Widget limit reached (${WIDGET_LIMIT})`}
          footer="Remove a widget, and the first one here takes its slot."
        >
          {waiting.map((slot, index) => (
            <SlotRow key={index} slot={slot} place="Waiting for a slot" />
          ))}
        </RowGroup>
      )}
    </>
  );
}
