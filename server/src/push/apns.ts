import { MINUTE_MS } from '@election-tracker/core/time/instant';
import apn, { type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { type Gateway, type Push, REQUEST_TIMEOUT_MS, SENT, seconds, type Verdict } from './gateway.ts';

/** Apple asks for this long before a payload that met a 5xx is sent again. */
const SERVER_FAULT_WAIT_MS = 15 * MINUTE_MS;
/** Apple refuses a provider token that is replaced sooner. */
const TOKEN_RENEWAL_MS = 20 * MINUTE_MS;

export interface ApnsAccount {
  readonly origin: string;
  readonly teamId: string;
  readonly bundleId: string;
  readonly keyId: string;
  readonly key: string;
  readonly ca: string | undefined;
}

export function providerOptions({ origin, teamId, keyId, key, ca }: ApnsAccount): ProviderOptions {
  const { hostname, port } = new URL(origin);
  const options = {
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    // No channel is used, but the library would otherwise hold Apple's address for them.
    manageChannelsAddress: hostname,
    manageChannelsPort: Number(port || 443),
    // The library retries at once; the outbox waits as Apple asks.
    connectionRetryLimit: 0,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A new connection takes one stream until a request has authenticated. This goes through to node:http2.
    peerMaxConcurrentStreams: 1,
    ...(ca && { ca: [ca] }),
  };
  return options;
}

export function notificationOf(push: Push, bundleId: string): apn.Notification {
  const expiry = seconds(push.expiresMs);
  if (push.kind === 'activity') {
    return new apn.Notification({
      expiry,
      topic: `${bundleId}.push-type.liveactivity`,
      pushType: 'liveactivity',
      priority: push.urgent ? 10 : 5,
      rawPayload: { aps: push.aps },
    });
  }
  return new apn.Notification({
    expiry,
    topic: bundleId,
    pushType: 'alert',
    collapseId: push.subject.slice(-64),
    // expo-notifications reads a push's data from `body` alone.
    rawPayload: {
      aps: { alert: push.words, sound: 'default', 'thread-id': push.data.type },
      body: push.data,
    },
  });
}

const reasonOf = ({ response, error, status }: ResponseFailure): string =>
  response?.reason ?? (status === 500 ? 'InternalServerError' : (error?.message ?? 'no answer'));

const NEEDS_CONNECTION = ['IdleTimeout', 'UnrelatedKeyIdInToken', 'Shutdown'];

function verdictOf(failure: ResponseFailure): Verdict {
  const { status, response } = failure;
  const reason = reasonOf(failure);
  // No status: the connection failed, timed out or was closed by a GOAWAY.
  if (typeof status !== 'number' || reason === 'IdleTimeout' || reason === 'UnrelatedKeyIdInToken')
    return { kind: 'retry', reason, waitMs: 0 };
  if (status === 410)
    return { kind: 'dead', reason, ...(response?.timestamp && { sinceMs: Number(response.timestamp) }) };
  if (reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') return { kind: 'suspect', reason };
  if (status === 403 || reason === 'TooManyProviderTokenUpdates') return { kind: 'halt', reason };
  if (status === 429) return { kind: 'retry', reason, waitMs: MINUTE_MS };
  if (status >= 500) return { kind: 'retry', reason, waitMs: SERVER_FAULT_WAIT_MS };
  return { kind: 'refused', reason };
}

export class ApnsGateway implements Gateway {
  readonly #account: ApnsAccount;
  #provider: apn.Provider;
  /** When an answer last made the library sign a new provider token. */
  #renewedMs = Number.NEGATIVE_INFINITY;

  constructor(account: ApnsAccount) {
    this.#account = account;
    this.#provider = new apn.Provider(providerOptions(account));
  }

  async send(push: Push, tokens: readonly string[]): Promise<Verdict[]> {
    const provider = this.#provider;
    const [startedMs, renewedMs] = [performance.now(), this.#renewedMs];
    const { failed } = await provider.send(notificationOf(push, this.#account.bundleId), [...tokens]);
    const verdicts = new Map<string, Verdict>();
    for (const failure of failed) {
      const reason = reasonOf(failure);
      // A token that is called expired just after it was signed means that this machine's clock is wrong.
      if (reason === 'ExpiredProviderToken' && startedMs - renewedMs > TOKEN_RENEWAL_MS) {
        this.#renewedMs = performance.now();
        verdicts.set(failure.device, { kind: 'retry', reason, waitMs: 0 });
      } else verdicts.set(failure.device, verdictOf(failure));
      if (NEEDS_CONNECTION.includes(reason) && provider === this.#provider) {
        this.#provider = new apn.Provider(providerOptions(this.#account));
        void provider.shutdown();
      }
    }
    return tokens.map((token) => verdicts.get(token) ?? SENT);
  }

  async close(): Promise<void> {
    await this.#provider.shutdown();
  }
}
