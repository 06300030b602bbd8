import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, Notice, Text } from '@/components/ui';
import { useAction } from '@/lib/action';
import { type Product, SUPPORTER_PACK } from '@/lib/billing/billing';
import { buy, useOwns } from '@/lib/billing/purchases';
import { showToast } from '@/lib/toast';
import { AccentPicker } from './AccentPicker';

export function ProductCard({ id, title, description, price }: Product): ReactElement {
  const isOwned = useOwns(id);
  const buying = useAction(() => buy(id));
  return (
    <Card title={title} icon="heartFilled">
      <Text>{description}</Text>
      {id === SUPPORTER_PACK && (
        <AccentPicker onLocked={() => showToast('Buy the pack to use this color.')} />
      )}
      {isOwned ? (
        <View role="status">
          <Badge icon="checkCircle" color="green" label="Purchased" />
        </View>
      ) : (
        <>
          {buying.data === false && (
            <Notice
              icon="error"
              color="red"
              title="The purchase didn't go through"
              message="Nothing was unlocked. You can try again."
            />
          )}
          <Button label={`Buy for ${price}`} onPress={buying.mutate} busy={buying.isPending} />
        </>
      )}
    </Card>
  );
}
