import { SAMPLE_NAMING, SAMPLE_REGION_INFO, SAMPLE_SOURCES } from '@roads/sample';
import type { Backend } from './backend';
import { createHttpBackend } from './http';
import { createLocalBackend } from './local/backend';

/** Null when the app runs on its own, with the sample storm. */
export const SERVER_URL: string | null = process.env.EXPO_PUBLIC_SERVER_URL?.trim() || null;

export const backend: Backend = SERVER_URL
  ? createHttpBackend(SERVER_URL)
  : createLocalBackend({ region: SAMPLE_REGION_INFO, naming: SAMPLE_NAMING, sources: SAMPLE_SOURCES });
