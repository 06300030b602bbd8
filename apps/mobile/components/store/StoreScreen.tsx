import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, ErrorState, Notice, Screen, Skeleton, Text } from '@/components/ui';
import { useAction } from '@/lib/action';
import { billing } from '@/lib/billing/connect';
import { restorePurchases } from '@/lib/billing/purchases';
import { queryClient } from '@/lib/feeds/client';
import { ProductCard } from './ProductCard';

const RESTORE_OUTCOMES = {
  restored: { icon: 'checkCircle', color: 'green', title: 'Purchases restored' },
  none: { icon: 'info', color: 'gray', title: 'The store has no purchases to restore' },
  failed: {
    icon: 'error',
    color: 'red',
    title: "The store can't be reached",
    message: 'Nothing changed. Try again later.',
  },
} as const;

export function StoreScreen(): ReactElement {
  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.listProducts() }, queryClient);
  const restoring = useAction(restorePurchases);
  return (
    <Screen>
      {!billing.chargesMoney && (
        <Notice color="sky" title="No money is charged" message="This version uses a practice store." />
      )}
      {products.isPending && <Skeleton label="Loading products" height={240} />}
      {products.isLoadingError && (
        <ErrorState
          title="Products can't be loaded"
          action={{ label: 'Retry', onPress: () => void products.refetch() }}
        />
      )}
      {products.data?.map((product) => (
        <ProductCard key={product.id} {...product} />
      ))}
      <Button
        variant="secondary"
        label="Restore purchases"
        onPress={restoring.mutate}
        busy={restoring.isPending}
      />
      {restoring.data && <Notice {...RESTORE_OUTCOMES[restoring.data]} />}
      <Text variant="caption" color="muted" center>
        Road information is never for sale. Incidents, conditions, cameras and alerts are free for everyone.
      </Text>
    </Screen>
  );
}
