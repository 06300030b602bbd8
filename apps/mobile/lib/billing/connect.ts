import { now } from '@/lib/clock';
import type { Billing } from './billing';
import { createLocalBilling } from './local';

export const billing: Billing = createLocalBilling(now);
