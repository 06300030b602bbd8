import type { SecureContext } from 'node:tls';
import { Agent, type Dispatcher } from 'undici';
import { retryAfterOf } from '../retry-after';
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

/** A bare handler, since most answers are empty and a stream for each would be wasted. */
export function post(
  agent: Dispatcher,
  { origin, pathname, search }: URL,
  headers: Record<string, string>,
  body: string | Buffer,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const answer: Answer = { status: 0, body: '', retryAfter: undefined };
    agent.dispatch(
      { origin, path: pathname + search, method: 'POST', headers, body },
      {
        onRequestStart: () => undefined,
        onResponseStart(_, status, { 'retry-after': retryAfter }) {
          answer.status = status;
          if (typeof retryAfter === 'string') answer.retryAfter = retryAfterOf(retryAfter);
        },
        onResponseData: (_, chunk) => (answer.body += chunk.toString()),
        onResponseEnd: () => resolve(answer),
        onResponseError: (_, error) => reject(error),
      },
    );
  });
}
