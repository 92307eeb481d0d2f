import fastifyStatic from '@fastify/static';
import type { Feature } from '../feature.ts';

export const pages: Feature = {
  async routes(api, { webDir }) {
    if (webDir === undefined) return;
    await api.register(fastifyStatic, { root: webDir, wildcard: false });
    api.get('/*', { schema: { hide: true } }, (request, reply) =>
      request.url.startsWith('/v1/') ? reply.callNotFound() : reply.sendFile('index.html'),
    );
  },
};
