import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';
import { z } from 'zod';
import type { Install } from '@/lib/api';
import { parseStored } from '@/lib/stores/disk';
import { readKeychain, writeKeychain } from './keychain';

const installSchema = z.object({ id: z.guid(), secret: z.string().min(16) });

const randomId = (): string => v4({ random: getRandomBytes(16) });

/** Id and secret are one item, so that neither can outlive the other. */
export async function newInstall(id = randomId()): Promise<Install> {
  const install = { id, secret: randomId() + randomId() };
  await writeKeychain(JSON.stringify(install));
  return install;
}

/** The stored install, or a new one if there is none or it isn't the one asked for. */
export async function loadInstall(id?: string): Promise<Install> {
  const stored = installSchema.safeParse(parseStored(await readKeychain())).data;
  return stored && (id ?? stored.id) === stored.id ? stored : newInstall(id);
}
