import { isDeepStrictEqual } from 'node:util';
import pThrottle from 'p-throttle';
import { fetch, type Response } from 'undici';
import { onMirror, userAgent } from '../outgoing';
import { type Answer, type Poll, type Source, UpstreamError } from '../providers/provider';
import { retryAfterOf } from '../retry-after';
import type { Settings } from '../settings';

const MAX_BYTES = 64 * 1024 * 1024;
const TIMEOUT_MS = 30_000;

/** Headers that differ between two answers with the same meaning. Paging headers are not among them. */
const PASSING_HEADER =
  /^(?:x-|cf-|content-(?:length|encoding)$|(?:date|age|expires|etag|via|set-cookie|server-timing|cache-control|connection|keep-alive|transfer-encoding)$)/;

const meaningful = ({ headers }: Answer): [string, unknown][] =>
  Object.entries(headers).filter(([name]) => !PASSING_HEADER.test(name));

/** Counted after decompression. */
async function boundedBody({ body }: Response, place: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_BYTES) throw new UpstreamError(`${place} sent more than 64 MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

interface Remembered {
  answer: Answer;
  value: unknown;
}

type Client = Pick<Settings, 'mirrorUrl' | 'standInUrl' | 'contact'>;

/** A polite client for the providers: conditional requests, compression, a User-Agent and their rate limits. */
export class Upstream {
  private readonly turns = new Map<string, () => Promise<void>>();

  constructor(private readonly settings: Client) {}

  /** Makes the `load` of each of a source's polls. What one poll fetched is remembered for the next. */
  loaderFor(source: Source): (signal: AbortSignal) => Poll['load'] {
    let latest = new Map<string, Remembered>();
    return (signal) => {
      const earlier = latest;
      const fetched = (latest = new Map<string, Remembered>());
      return async <T>(url: string, decode: (answer: Answer) => T | Promise<T>): Promise<T> => {
        const known = earlier.get(url);
        const answer = await this.get(url, source, known?.answer, signal);
        const same =
          known?.answer.body.equals(answer.body) &&
          isDeepStrictEqual(meaningful(known.answer), meaningful(answer));
        const value = same ? (known?.value as T) : await decode(answer);
        fetched.set(url, { answer, value });
        return value;
      };
    };
  }

  private waitTurn(host: string, { calls, seconds }: NonNullable<Source['rateLimit']>): Promise<void> {
    const turn =
      this.turns.get(host) ??
      pThrottle({ limit: calls, interval: seconds * 1000, strict: true })(() => Promise.resolve());
    this.turns.set(host, turn);
    return turn();
  }

  private async get(
    url: string,
    source: Source,
    known: Answer | undefined,
    signal: AbortSignal,
  ): Promise<Answer> {
    const { mirrorUrl, standInUrl, contact } = this.settings;
    const { host, pathname } = new URL(url);
    const place = host + pathname;
    const mirrored = mirrorUrl !== undefined && !(standInUrl && url.startsWith(standInUrl));
    if (source.rateLimit && !mirrored) await this.waitTurn(host, source.rateLimit);

    const headers: Record<string, string> = { 'user-agent': userAgent(contact) };
    const { etag, 'last-modified': modified } = known?.headers ?? {};
    if (typeof etag === 'string') headers['if-none-match'] = etag;
    else if (typeof modified === 'string') headers['if-modified-since'] = modified;

    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    signal.addEventListener('abort', abort);
    try {
      signal.throwIfAborted();
      const response = await fetch(mirrored ? onMirror(mirrorUrl, url) : url, {
        headers,
        signal: request.signal,
      });
      const received = Object.fromEntries(response.headers);
      if (response.status === 304 && known)
        return { body: known.body, headers: { ...known.headers, ...received } };
      if (response.ok) return { body: await boundedBody(response, place), headers: received };
      await response.body?.cancel();
      throw new UpstreamError(
        `${place} answered ${response.status}`,
        response.status,
        retryAfterOf(response.headers.get('retry-after') ?? ''),
      );
    } catch (error) {
      if (error instanceof UpstreamError) throw error;
      const cause = (error as { cause?: { code?: string } }).cause?.code ?? 'no connection';
      throw new UpstreamError(
        `${place} ${request.signal.aborted ? 'took over 30 seconds' : `could not be read (${cause})`}`,
      );
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  }
}

/** Why a poll failed, fit for a log. A provider's error page may quote the request, key included. */
export function withoutKey(text: string, apiKey: string): string {
  return apiKey === ''
    ? text
    : text.replaceAll(apiKey, '[key]').replaceAll(encodeURIComponent(apiKey), '[key]');
}
