import { collectDefaultMetrics, Counter, Gauge, Registry } from 'prom-client';
import { queueDepth } from './db/outbox';
import { sourceStatuses } from './db/sources';
import type { Store } from './db/store';

export interface Metrics {
  registry: Registry;
  queued: Counter;
  sends: Counter<'channel' | 'result'>;
}

export function createMetrics(store: Store, now: () => number): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  const gauge = (name: string, help: string, label: string, read: () => Promise<[string, number][]>): Gauge =>
    new Gauge({
      name,
      help,
      labelNames: [label],
      registers,
      async collect() {
        const values = await read();
        this.reset();
        for (const [key, value] of values) this.set({ [label]: key }, value);
      },
    });

  gauge('roads_source_age_seconds', 'Time since a source last gave a complete answer', 'source', async () =>
    [...(await sourceStatuses(store.db))].flatMap(([key, { health }]): [string, number][] =>
      health.asOf === null ? [] : [[key, Math.max(now() - health.asOf, 0) / 1000]],
    ),
  );
  gauge('roads_source_failing', '1 when the last poll of a source failed', 'source', async () =>
    [...(await sourceStatuses(store.db))].map(([key, { state }]) => [key, Number(state === 'failing')]),
  );
  gauge('roads_outbox_depth', 'Pushes not yet sent', 'channel', async () =>
    Object.entries(await queueDepth(store)),
  );
  return {
    registry,
    queued: new Counter({
      name: 'roads_messages_queued_total',
      help: 'Messages queued by this process',
      registers,
    }),
    sends: new Counter({
      name: 'roads_push_sends_total',
      help: 'Attempts to send a push',
      labelNames: ['channel', 'result'],
      registers,
    }),
  };
}
