import { createVerify } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '@roads/core';

export interface MockAnswer {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
  /** Milliseconds before the answer. */
  delay?: number;
}

/** `hang up` drops the connection. Nothing means that the push is accepted. */
export type Script = MockAnswer | 'hang up' | undefined;

/** A request that passed the protocol's checks. `address` is the token or endpoint. */
export interface MockPush {
  address: string;
  /** The product's message, as the phone would read it. */
  message: Message;
  payload: unknown;
  headers: IncomingHttpHeaders;
  at: number;
}

/** The header and claims of a JWT that `key` signed with `algorithm`, else null. */
export function verifiedJwt(token: string, algorithm: 'ES256' | 'RS256', key) {
  try {
    const [header, claims, signature] = token.split('.');
    const signed = createVerify('sha256')
      .update(`${header}.${claims}`)
      .verify({ key, dsaEncoding: 'ieee-p1363' }, signature, 'base64url');
    const fields = Object.assign(
      {},
      ...[header, claims].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString())),
    );
    return signed && fields.alg === algorithm ? fields : null;
  } catch {
    return null;
  }
}

/** Listens on a free loopback port. `stop` also ends the open connections. */
async function listen(server, scheme: string) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `${scheme}://127.0.0.1:${server.address().port}`,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** What the three mocks share. `read` checks a request, and gives either the push or the protocol's own answer. */
export async function startMock(
  server,
  scheme: string,
  success: MockAnswer,
  read: (request, body: Buffer) => Omit<MockPush, 'at' | 'headers'> | MockAnswer,
) {
  const attempts: MockPush[] = [];
  const accepted: MockPush[] = [];
  let script: (push: MockPush) => Script | Promise<Script> = () => undefined;

  async function answerTo(request): Promise<MockAnswer | 'hang up'> {
    const checked = read(request, await buffer(request));
    if ('status' in checked) return checked;
    const push = { ...checked, headers: request.headers, at: Date.now() };
    attempts.push(push);
    const answer = (await script(push)) ?? success;
    if (answer !== 'hang up' && answer.status < 300) accepted.push(push);
    return answer;
  }

  server.on('request', async (request, response) => {
    const answer = await answerTo(request).catch(() => ({ status: 400 }) as MockAnswer);
    if (answer === 'hang up') return (request.stream ?? request.socket).destroy();
    if (answer.delay) await sleep(answer.delay);
    const { status, headers, body = '' } = answer;
    const json = typeof body !== 'string';
    response.writeHead(status, { ...(json && { 'content-type': 'application/json' }), ...headers });
    response.end(json ? JSON.stringify(body) : body);
  });

  return {
    ...(await listen(server, scheme)),
    /** Every well-formed push, however it was answered. */
    attempts,
    accepted,
    /** The accepted messages, for one token or endpoint or for all. */
    messages: (address?: string) =>
      accepted.filter((push) => !address || push.address === address).map((push) => push.message),
    /** Sets how pushes are answered from now on. With no argument they are accepted again. */
    answerWith(next?: Script | typeof script) {
      script = typeof next === 'function' ? next : () => next;
    },
  };
}
