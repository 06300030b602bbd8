import type { Backend } from './backend';
import { createHttpBackend } from './http';

export const SERVER_URL: string | null = window.location.origin;

export const backend: Backend = createHttpBackend(window.location.origin);
