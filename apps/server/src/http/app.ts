import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { Refusal } from '../refusal';
import { VERSION } from '../version';
import { deviceRoutes } from './devices';
import { answerError } from './errors';
import { feedRoutes } from './feeds';
import { imageTimeRoutes } from './image-times';
import { operationRoutes } from './operations';
import type { Api, Services } from './services';
import { openWebApp, serveWebApp } from './web-app';

const MAX_REQUEST_BYTES = 64 * 1024;

export async function buildApp(services: Services, log: FastifyBaseLogger): Promise<Api> {
  const { roles, trustProxy, rateLimitPerMinute } = services.settings;
  const webDir = roles.includes('serve') ? services.settings.webDir : undefined;
  const app = fastify({
    loggerInstance: log,
    // A request's address and path would tie an install to a person.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: 30_000,
    trustProxy: trustProxy.length > 0 && trustProxy,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  // Answers are typed by their schemas and need no second check.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(answerError);
  // A connection whose request ends after closing began would otherwise be kept alive, and hold up the exit.
  app.addHook('preClose', (done) => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(sweep));
    done();
  });
  app.setNotFoundHandler((request, reply) => {
    if (webDir && openWebApp(request, reply)) return;
    throw new Refusal(404, 'not_found', 'There is nothing here. /v1/openapi.json lists what is.');
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Road Conditions', version: VERSION },
      components: { securitySchemes: { deviceSecret: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  operationRoutes(app, services);
  if (webDir) await serveWebApp(app, webDir);
  if (!roles.includes('serve')) return app;

  await app.register(
    async (api: Api) => {
      const quiet = {
        'x-ratelimit-limit': false,
        'x-ratelimit-remaining': false,
        'x-ratelimit-reset': false,
      };
      await api.register(rateLimit, {
        max: rateLimitPerMinute,
        timeWindow: 60_000,
        cache: 100_000,
        addHeadersOnExceeding: quiet,
      });
      feedRoutes(api, services);
      imageTimeRoutes(api, services);
      deviceRoutes(api, services);
      api.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
    },
    { prefix: '/v1' },
  );
  return app;
}
