import fastifyStatic from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api } from './services';

/** Expo names these by a hash of their content. */
const HASHED = /[.-][0-9a-f]{32}\./;

export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('x-content-type-options', 'nosniff');
      response.setHeader(
        'content-security-policy',
        "object-src 'none'; base-uri 'self'; frame-ancestors 'none'",
      );
      response.setHeader('referrer-policy', 'strict-origin');
    },
  });
}

/** Answers a link to one of the app's own screens with the app; undefined for any other request. */
export function openWebApp(
  { method, url, headers }: FastifyRequest,
  reply: FastifyReply,
): FastifyReply | undefined {
  const isScreen =
    method === 'GET' &&
    !url.startsWith('/v1/') &&
    (headers.accept?.includes('text/html') || !/\.\w+(\?|$)/.test(url));
  return isScreen ? reply.sendFile('index.html') : undefined;
}
