import type { SecureContext } from 'node:tls';
import { HOUR } from '@roads/core';
import { Agent, type Dispatcher } from 'undici';
import { REQUEST_TIMEOUT } from './channel';

export const CONNECTIONS = 100;
const MOST_ANSWER_BYTES = 64 * 1024;

export interface Answer {
  status: number;
  body: string;
  /** In milliseconds. */
  retryAfter: number | undefined;
}

/** Keeps connections open for each origin, and follows no redirect. */
export function openAgent(secureContext: SecureContext): Agent {
  return new Agent({
    connections: CONNECTIONS,
    connect: { secureContext },
    headersTimeout: REQUEST_TIMEOUT,
    bodyTimeout: REQUEST_TIMEOUT,
    keepAliveTimeout: 30_000,
    maxResponseSize: MOST_ANSWER_BYTES,
  });
}

function retryAfterOf(header: unknown): number | undefined {
  const wait = /^\s*\d+\s*$/.test(String(header))
    ? Number(header) * 1000
    : Date.parse(String(header)) - Date.now();
  // Later messages on the same subject wait too, so a wild value is cut short.
  return wait >= 0 ? Math.min(wait, HOUR) : undefined;
}

export async function post(
  agent: Dispatcher,
  { origin, pathname, search }: URL,
  headers: Record<string, string>,
  body: string | Buffer,
): Promise<Answer> {
  const answer = await agent.request({ origin, path: pathname + search, method: 'POST', headers, body });
  return {
    status: answer.statusCode,
    body: await answer.body.text(),
    retryAfter: retryAfterOf(answer.headers['retry-after']),
  };
}
