import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

type Directives = Readonly<Record<string, readonly string[]>>;

const NONE = ["'none'"];
export const SELF = "'self'";

/** Gives every route of a scope the usual security headers, and a policy that forbids all but `allowed`. */
export async function secure(scope: FastifyInstance, allowed: Directives): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: NONE, baseUri: NONE, formAction: NONE, frameAncestors: NONE, ...allowed },
    },
    frameguard: { action: 'deny' },
    // The operator's other hosts are not ours to bind to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
  });
  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', 'geolocation=(self), camera=(), microphone=(), payment=(), usb=()');
  });
}
