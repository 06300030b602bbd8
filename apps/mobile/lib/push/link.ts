import { type DeviceReceipt, pushRegistrationSchema } from '@roads/core';
import { z } from 'zod';
import { create } from 'zustand';
import type { Install } from '@/lib/api';
import { createSavedStore } from '@/lib/stores/saved-store';
import type { Permission } from './system-channel';

/** What must outlast a launch. Revision 0 means that the server has never been told of this install. */
export const useDevice = createSavedStore({
  name: 'device',
  version: 1,
  schema: z.object({ revision: z.int().min(0), registration: pushRegistrationSchema.nullable() }),
  defaults: { revision: 0, registration: null },
});

interface Link {
  /** Null until the system has answered. */
  permission: Permission | null;
  /** The install that the server last accepted, and whether it can wake the phone. */
  accepted: { install: Install; push: DeviceReceipt['push'] } | null;
  /** Why the latest state isn't on the server. A null refusal means that no answer came. */
  unsent: { refusal: string | null } | null;
  /** Messages can't be fetched just now. */
  isDeaf: boolean;
}

/** How things stand between this phone and the server. */
export const useLink = create<Link>(() => ({
  permission: null,
  accepted: null,
  unsent: null,
  isDeaf: false,
}));
