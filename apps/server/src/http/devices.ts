import { deviceReceiptSchema, deviceStateSchema, errorSchema, messagePageSchema } from '@roads/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Install } from '../db/installs';
import type { Credentials } from '../devices/devices';
import { Refusal } from '../refusal';
import type { Api, Services } from './services';

const LONGEST_WAIT_SECONDS = 60;

const params = z.object({ installId: z.guid('must be a UUID').toLowerCase() });
const secured = { params, security: [{ deviceSecret: [] }] };
type DeviceRequest = Pick<FastifyRequest, 'headers'> & { params: z.infer<typeof params> };

function credentialsOf({ headers, params: { installId } }: DeviceRequest): Credentials {
  const secret = /^bearer +(\S{16,256}) *$/i.exec(headers.authorization ?? '')?.[1];
  if (secret) return { installId, secret };
  throw new Refusal(
    401,
    'no_secret',
    'Send "Authorization: Bearer <secret>", with a secret of 16 to 256 characters.',
  );
}

export function deviceRoutes(api: Api, { devices, inbox }: Services): void {
  async function installOf(request: DeviceRequest): Promise<Install> {
    const install = await devices.find(credentialsOf(request));
    if (!install)
      throw new Refusal(404, 'unknown_install', 'This install is not known. PUT its state first.');
    return install;
  }

  api.put(
    '/devices/:installId',
    {
      schema: {
        ...secured,
        summary: "Replaces an install's whole state. The first one binds the secret",
        body: deviceStateSchema,
        response: { 200: deviceReceiptSchema, 400: errorSchema, 401: errorSchema, 409: errorSchema },
      },
    },
    (request) => devices.save(credentialsOf(request), request.body),
  );

  api.get(
    '/devices/:installId/messages',
    {
      schema: {
        ...secured,
        summary:
          'Messages after a cursor, oldest first. With "wait", holds up to 60 seconds until there is one',
        querystring: z.object({
          after: z.string().optional(),
          wait: z.coerce.number('must be seconds').min(0).default(0),
        }),
        response: { 200: messagePageSchema, 401: errorSchema, 404: errorSchema },
      },
    },
    async (request, reply) => {
      const patience = new AbortController();
      const giveUp = (): void => patience.abort();
      const timer = setTimeout(giveUp, Math.min(request.query.wait, LONGEST_WAIT_SECONDS) * 1000);
      reply.header('cache-control', 'no-store').raw.once('close', giveUp);
      try {
        return await inbox.read(await installOf(request), request.query.after, patience.signal);
      } finally {
        clearTimeout(timer);
      }
    },
  );

  api.post(
    '/devices/:installId/test',
    { schema: { ...secured, summary: 'Sends a test notification' } },
    async (request, reply) => {
      await devices.sendTest(await installOf(request));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/devices/:installId',
    { schema: { ...secured, summary: 'Forgets an install' } },
    async (request, reply) => {
      const install = await devices.find(credentialsOf(request));
      if (install) await devices.forget(install);
      return reply.code(204).send();
    },
  );
}
