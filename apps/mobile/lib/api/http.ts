import {
  deviceReceiptSchema,
  errorSchema,
  eventDetailSchema,
  explain,
  FEED_ROWS,
  feedHeaderSchema,
  type FeedName,
  type FeedRow,
  imageTimesSchema,
  messageSchema,
  regionListSchema,
  regionSchema,
} from '@roads/core';
import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import { z } from 'zod';
import { type Backend, BackendError, type FeedReply, type Install } from './backend';

const TIMEOUT = 10_000;
const IMAGE_TIMES_PER_REQUEST = 40;

const rows = z.array(z.unknown());
const feedAnswerSchema = z.union([
  feedHeaderSchema.extend({ data: rows }),
  feedHeaderSchema.extend({ changed: rows, removed: z.array(z.string()) }),
]);

/** The rows that fit, so that one from a newer server never discards the rest. */
export function readable<T>(schema: z.ZodType<T>, list: unknown[]): T[] {
  return list.flatMap((row) => schema.safeParse(row).data ?? []);
}

export function rowSchemaOf<F extends FeedName>(name: F): z.ZodType<FeedRow<F>> {
  return FEED_ROWS[name] as unknown as z.ZodType<FeedRow<F>>;
}

const regionsSchema = regionListSchema.extend({
  data: rows.transform((list) => readable(regionSchema, list)),
});
const messagesSchema = z.object({
  data: rows.transform((list) => readable(messageSchema, list)),
  cursor: z.string(),
});

function replyOf<F extends FeedName>(name: F, answer: z.infer<typeof feedAnswerSchema>): FeedReply<F> {
  const sent = 'data' in answer ? answer.data : answer.changed;
  const kept = readable(rowSchemaOf(name), sent);
  const unreadable = sent.length - kept.length;
  return 'data' in answer ? { ...answer, data: kept, unreadable } : { ...answer, changed: kept, unreadable };
}

/** Axios's own error is dropped, because it holds the request and so the install's secret. */
function failureOf(error: unknown): BackendError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) return new BackendError("The server couldn't be reached.", null);
  const body = errorSchema.safeParse(response.data).data;
  const message = body?.error.message ?? `The server answered ${response.status}.`;
  return new BackendError(message, response.status, body?.revision);
}

const asDevice = ({ id, secret }: Install, path = ''): AxiosRequestConfig => ({
  url: `/devices/${id}${path}`,
  headers: { Authorization: `Bearer ${secret}` },
});

export function createHttpBackend(serverUrl: string): Backend {
  const client = create({
    baseURL: `${serverUrl.replace(/\/+$/, '')}/v1`,
    timeout: TIMEOUT,
    paramsSerializer: { indexes: null },
  });

  async function ask<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    const response = await client.request<unknown>(request).catch((error: unknown) => {
      throw failureOf(error);
    });
    const body = schema.safeParse(response.data);
    if (body.success) return body.data;
    // Most often a Wi-Fi sign-in page, which is as good as no answer.
    throw new BackendError(`The server's answer couldn't be read (${explain(body.error)}).`, null);
  }

  const inRegion = (regionId: string, path: string): string =>
    `/regions/${encodeURIComponent(regionId)}/${path}`;

  return {
    regions: () => ask(regionsSchema, { url: '/regions' }),
    feed: async (regionId, name, since) =>
      replyOf(name, await ask(feedAnswerSchema, { url: inRegion(regionId, name), params: { since } })),
    incident: (id) => ask(eventDetailSchema, { url: `/incidents/${encodeURIComponent(id)}` }),
    async cameraImageTimes(regionId, ids) {
      const data = {};
      for (let from = 0; from < ids.length; from += IMAGE_TIMES_PER_REQUEST) {
        const params = { id: ids.slice(from, from + IMAGE_TIMES_PER_REQUEST) };
        Object.assign(
          data,
          (await ask(imageTimesSchema, { url: inRegion(regionId, 'image-times'), params })).data,
        );
      }
      return { data };
    },
    saveDevice: (install, data) => ask(deviceReceiptSchema, { ...asDevice(install), method: 'PUT', data }),
    messages: (install, { after, waitSeconds, signal }) =>
      ask(messagesSchema, {
        ...asDevice(install, '/messages'),
        params: { after, wait: waitSeconds || null },
        timeout: TIMEOUT + waitSeconds * 1000,
        signal,
      }),
    async sendTest(install) {
      await ask(z.unknown(), { ...asDevice(install, '/test'), method: 'POST', data: {} });
    },
    async forgetDevice(install) {
      await ask(z.unknown(), { ...asDevice(install), method: 'DELETE' });
    },
  };
}
