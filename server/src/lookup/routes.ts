import { Envelope } from '@election-tracker/core/api/document';
import { statusResource } from '@election-tracker/core/api/results';
import { LookupAnswer, LookupRequest } from '@election-tracker/core/lookup/answer';
import { MINUTE_MS } from '@election-tracker/core/time/instant';
import type { FastifyInstance } from 'fastify';
import { errorSchema, jsonSchema } from '../api/resource-route.ts';
import type { Tracker } from '../tracker.ts';
import { answerQuery } from './answer.ts';
import { LookupIndex } from './index/lookup-index.ts';
import { lookupSettings } from './settings.ts';

export function routes(api: FastifyInstance, tracker: Tracker): void {
  const index = new LookupIndex(tracker.dataDir);
  api.addHook('onClose', async () => index[Symbol.dispose]());
  const summary = 'What is known of an address or a postal code; never cached, logged or stored';
  api.post<{ Body: typeof LookupRequest.infer }>(
    '/v1/lookup',
    {
      config: {
        rateLimit: { max: lookupSettings.read(tracker.config).requestsPerMinute, timeWindow: MINUTE_MS },
      },
      schema: {
        summary,
        body: jsonSchema(LookupRequest),
        response: {
          200: {
            description: summary,
            ...jsonSchema(Envelope.pick('mode', 'store').and({ data: LookupAnswer })),
          },
          400: errorSchema,
          429: errorSchema,
        },
      },
    },
    (request, reply) =>
      reply.header('cache-control', 'no-store').send({
        mode: tracker.mode,
        store: tracker.shelf.document(statusResource)?.store,
        data: answerQuery(request.body.query, index.sets(), tracker.catalogue),
      }),
  );
}
