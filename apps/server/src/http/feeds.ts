import { negotiate } from '@fastify/accept-negotiator';
import {
  errorSchema,
  eventDetailSchema,
  eventIdSchema,
  FEED_NAMES,
  FEED_ROWS,
  feedHeaderSchema,
  iso,
  regionListSchema,
  regionOf,
} from '@roads/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Body, Encoding } from '../feeds/body';
import { eventDetail } from '../feeds/event-detail';
import type { RegionFeeds } from '../feeds/region-feeds';
import { Refusal } from '../refusal';
import type { Api, Services } from './services';

const encodings = new LRUCache<string, Encoding>({
  max: 100,
  memoMethod: (accepted) => negotiate<Encoding>(accepted, ['br', 'gzip']) ?? 'identity',
});

function sendBody(
  request: FastifyRequest,
  reply: FastifyReply,
  body: Body,
): Buffer | Promise<Buffer> | undefined {
  reply.headers({ etag: body.etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
  if (request.headers['if-none-match']?.includes(body.etag.slice(2))) return void reply.code(304).send();
  const encoding = encodings.memo(request.headers['accept-encoding'] || 'identity');
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  reply.type('application/json; charset=utf-8');
  return body.in(encoding);
}

export function regionNamed({ regions }: Services, id: string): RegionFeeds {
  const region = regions.get(id) ?? regions.get(id.trim().toLowerCase());
  if (!region) throw new Refusal(404, 'unknown_region', 'No such region is offered. See /v1/regions.');
  return region;
}

function feedRoute(api: Api, services: Services, feed: (typeof FEED_NAMES)[number]): void {
  const rows = z.array(FEED_ROWS[feed]);
  const answers = z.union([
    feedHeaderSchema.extend({ data: rows }),
    feedHeaderSchema.extend({ changed: rows, removed: z.array(z.string()) }),
  ]);
  const schema = {
    summary: `A region's ${feed}, or with "since" what changed after that version`,
    params: z.object({ region: z.string() }),
    querystring: z.object({ since: z.string().optional() }),
    response: { 200: answers, 404: errorSchema, 503: errorSchema },
  };
  // The bytes are ready-made, so the response schema only documents them.
  api.get<{ Params: { region: string }; Querystring: { since?: string }; Reply: unknown }>(
    `/regions/:region/${feed}`,
    { schema },
    (request, reply) => {
      const feeds = regionNamed(services, request.params.region);
      const { name } = feeds.region.info;
      if (!feeds.has(feed)) throw new Refusal(404, 'unpublished_feed', `${name} does not publish ${feed}.`);
      const { since } = request.query;
      const ready = feeds.ready(feed);
      if (ready) return sendBody(request, reply, ready.answer(since));
      return feeds.read(feed).then((edition) => {
        if (!edition)
          throw new Refusal(503, 'feed_unavailable', `No source of ${feed} for ${name} has answered yet.`);
        return sendBody(request, reply, edition.answer(since)) ?? reply;
      });
    },
  );
}

export function feedRoutes(api: Api, services: Services): void {
  const { settings, store, regions, push, now } = services;
  const data = [...regions.values()].flatMap(({ region }) => (region.listed ? [region.info] : []));

  api.get(
    '/regions',
    { schema: { summary: 'The regions on offer', response: { 200: regionListSchema } } },
    async (_, reply) => {
      reply.header('cache-control', 'no-store');
      const { clockStart, tileUrl } = settings;
      const channels = await push.channels();
      return {
        data,
        server: {
          now: iso(now()),
          replay: clockStart !== undefined,
          tileUrl,
          channels,
          webPushKey: push.webPushKey,
        },
      };
    },
  );

  for (const feed of FEED_NAMES) feedRoute(api, services, feed);

  const schema = {
    summary: 'An incident or planned event with its history, until 7 days after it ended',
    params: z.object({ id: eventIdSchema }),
    response: { 200: eventDetailSchema, 404: errorSchema, 503: errorSchema },
  };
  api.get('/incidents/:id', { schema }, async ({ params: { id } }, reply) => {
    reply.header('cache-control', 'no-store');
    const feeds = regions.get(regionOf(id));
    const list = feeds && (feeds.ready('incidents') ?? (await feeds.read('incidents')));
    const detail = feeds && (await eventDetail(store, feeds.region, id, now()));
    if (detail) return detail;
    if (feeds?.has('incidents') && !list)
      throw new Refusal(503, 'feed_unavailable', 'No source of incidents has answered yet.');
    throw new Refusal(
      404,
      'unknown_incident',
      'No such incident is known. One that ended is kept for 7 days.',
    );
  });
}
