import { instantSchema } from '@roads/core';
import { z } from 'zod';

export const SUPPORTER_PACK = 'supporter_pack';

export interface Product {
  id: string;
  title: string;
  description: string;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

export const purchaseSchema = z.object({
  productId: z.string(),
  transactionId: z.string(),
  purchasedAt: instantSchema,
  /** False when the payment failed, is pending or was refunded. */
  active: z.boolean(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** An app store's billing. Each method rejects when the store can't be reached or turns the request down. */
export interface Billing {
  readonly chargesMoney: boolean;
  listProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<Purchase>;
  /** The store's latest record of each product that this account has bought. */
  restore(): Promise<Purchase[]>;
}
