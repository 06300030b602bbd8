import { z } from 'zod';
import type { AccentName } from '@/constants/palette';
import { createSavedStore } from '@/lib/stores/saved-store';
import { useSettings } from '@/lib/stores/settings';
import { type Purchase, purchaseSchema, SUPPORTER_PACK } from './billing';
import { billing } from './connect';

export const FREE_ACCENT: AccentName = 'amber';

/** What the store last said of each product, so that a purchase works with no signal. */
export const usePurchases = createSavedStore({
  name: 'purchases',
  version: 1,
  schema: z.object({ purchases: z.record(z.string(), purchaseSchema) }),
  defaults: { purchases: {} },
});

export function useOwns(productId: string): boolean {
  return usePurchases(({ purchases }) => purchases[productId]?.active === true);
}

function apply(record: Purchase): void {
  usePurchases.setState(({ purchases }) => ({ purchases: { ...purchases, [record.productId]: record } }));
  if (record.productId === SUPPORTER_PACK && !record.active) useSettings.setState({ accent: FREE_ACCENT });
}

/** True once the store has confirmed the purchase. Anything else changes nothing. */
export async function buy(productId: string): Promise<boolean> {
  const record = await billing.purchase(productId).catch(() => null);
  if (record?.active) apply(record);
  return record?.active === true;
}

/** Applies the store's records, refunds included. A purchase that it has no record of is left as it is. */
export async function restorePurchases(): Promise<'restored' | 'none' | 'failed'> {
  const records = await billing.restore().catch(() => null);
  if (!records) return 'failed';
  records.forEach(apply);
  return records.some(({ active }) => active) ? 'restored' : 'none';
}
