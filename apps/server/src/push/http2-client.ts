import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import type { SecureContext } from 'node:tls';
import { MINUTE } from '@roads/core';
import { REQUEST_TIMEOUT } from './channel';

/**
 * One lasting HTTP/2 connection, opened when needed. Pushes in flight on a connection that is closing are left to
 * finish, where node-apn cuts them off and they would sound twice.
 */
export class Http2Client {
  private session: ClientHttp2Session | undefined;

  constructor(
    private readonly origin: string,
    private readonly secureContext: SecureContext,
  ) {}

  private open(): ClientHttp2Session {
    // One stream until the server says how many it takes.
    const session = connect(this.origin, { secureContext: this.secureContext, peerMaxConcurrentStreams: 1 });
    // A connection that died while idle is found before a push needs it.
    let answered = true;
    const heartbeat = setInterval(() => {
      if (!answered || session.destroyed) return this.retire(session);
      answered = false;
      session.ping((error) => (answered = !error));
    }, MINUTE).unref();
    // Each stream reports the error for itself.
    return session.on('error', () => undefined).on('close', () => clearInterval(heartbeat));
  }

  /** Later requests get a new connection. */
  private retire(session: ClientHttp2Session): void {
    if (session.closed) return;
    session.close();
    setTimeout(() => session.destroy(), REQUEST_TIMEOUT).unref();
  }

  /** `reconnect` gives up the connection that carried this request. */
  post(
    headers: OutgoingHttpHeaders,
    payload: Buffer,
  ): Promise<{ status: number; body: string; reconnect(): void }> {
    if (!this.session || this.session.closed || this.session.destroyed) this.session = this.open();
    const { session } = this;
    const reconnect = (): void => this.retire(session);
    return new Promise((resolve, reject) => {
      let [status, body] = [0, ''];
      const stream = session.request({ ':method': 'POST', ...headers });
      stream.on('response', (answer) => (status = answer[':status'] ?? 0));
      stream.on('data', (chunk: Buffer) => (body += chunk.toString()));
      stream.on('error', reject);
      stream.on('close', () =>
        status ? resolve({ status, body, reconnect }) : reject(new Error('No answer')),
      );
      stream.setTimeout(REQUEST_TIMEOUT, () => {
        reconnect();
        stream.destroy(Object.assign(new Error('No answer'), { code: 'ETIMEDOUT' }));
      });
      stream.end(payload);
    });
  }

  close(): void {
    this.session?.destroy();
  }
}
