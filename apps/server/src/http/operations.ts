import { Refusal } from '../refusal';
import type { Api, Services } from './services';

/** What every process answers, whatever its role. None of it counts against the rate limit. */
export function operationRoutes(api: Api, { store, metrics }: Services): void {
  api.get('/v1/health', { schema: { summary: '200 while the process can serve' } }, () => ({ status: 'ok' }));

  api.get('/v1/ready', { schema: { summary: '200 while the database answers too' } }, async () => {
    await store.db
      .selectFrom('meta')
      .select('key')
      .limit(1)
      .execute()
      .catch(() => Promise.reject(new Refusal(503, 'database_unavailable', 'The database does not answer.')));
    return { status: 'ready' };
  });

  api.get('/metrics', { schema: { summary: 'Prometheus metrics' } }, (_, reply) => {
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
}
