import { Device, Subscribed, Subscription } from '@election-tracker/core/alerts/subscription';
import { MINUTE_MS } from '@election-tracker/core/time/instant';
import { type Type, type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { errorSchema, jsonSchema } from '../api/resource-route.ts';
import { sendError } from '../api/send.ts';
import type { Tracker } from '../tracker.ts';
import { pushSettings, serviceOf, servicesOf } from './settings.ts';
import {
  countRows,
  eraseSubscriptions,
  saveSubscription,
  subscriberIdOf,
  subscribersOf,
} from './subscriptions.ts';
import { pushTables } from './tables.ts';

const MAX_BODY_BYTES = 8 * 1024;

/** Names the fields at fault and what each must be, without repeating what was sent. */
const checkWith = (schema: Type) => () => (body: unknown) => {
  const result = schema(body);
  if (!(result instanceof type.errors)) return { value: result };
  const causes = [...result]
    .slice(0, 3)
    .map(({ propString, expected }) => `${propString || 'the body'} must be ${expected}`);
  return { error: new Error(causes.join('; ').slice(0, 500)) };
};

export function subscriptionRoutes(api: FastifyInstance, { config, store, clock, mode }: Tracker): void {
  const settings = pushSettings.read(config);
  const db = pushTables(store.db);
  const options = (body: Type, summary: string, response: object) => ({
    bodyLimit: MAX_BODY_BYTES,
    config: { rateLimit: { max: settings.requestsPerMinute, timeWindow: MINUTE_MS } },
    validatorCompiler: checkWith(body),
    schema: {
      summary,
      body: jsonSchema(body),
      response: { ...response, 400: errorSchema, 429: errorSchema },
    },
  });

  // Counting a large table is slow, so it is done once a minute and kept up in between.
  let held = { count: 0, untilMs: 0 };
  async function hasRoomFor(id: string): Promise<boolean> {
    if ((await subscribersOf(db, [id])).length > 0) return true;
    if (clock.now() >= held.untilMs)
      held = { untilMs: clock.now() + MINUTE_MS, count: await countRows(db, 'push_subscriptions') };
    held.count += 1;
    return held.count <= settings.maxSubscriptions;
  }

  api.put<{ Body: Subscription }>(
    '/v1/subscription',
    options(Subscription, "Replaces or renews a phone's subscription to alerts. It is never read back", {
      200: { description: 'Stored', ...jsonSchema(type({ data: Subscribed })) },
      503: errorSchema,
    }),
    async ({ body }, reply) => {
      if (!(await hasRoomFor(subscriberIdOf(body))))
        return sendError(reply, 503, 'tooManySubscriptions', 'This server can take no more subscriptions.');
      await saveSubscription(db, body, clock.now());
      const service = serviceOf(body.platform, body.environment === 'sandbox');
      const data: Subscribed = { sending: mode === 'live' && servicesOf(settings).includes(service) };
      return reply.header('cache-control', 'no-store').send({ data });
    },
  );

  api.delete<{ Body: Device }>(
    '/v1/subscription',
    options(Device, "Erases a phone's subscription", {
      204: { description: 'Erased, or never held', type: 'null' },
    }),
    async ({ body }, reply) => {
      await eraseSubscriptions(db, [subscriberIdOf(body)]);
      return reply.code(204).header('cache-control', 'no-store').send();
    },
  );
}
