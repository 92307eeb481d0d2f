import { documentRequestOptions, serverUrl } from './server-address';

export const TIMEOUT_MS = 10_000;

export type Answer =
  | { readonly ok: true; readonly status: number; readonly body: unknown; readonly headers: Headers }
  /** `status` is null when no whole answer came in time. `body` is the server's JSON, if it sent any. */
  | { readonly ok: false; readonly status: number | null; readonly body: unknown };

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Calls `/v1/<path>` with no cookie or identifier. It never throws, and the time limit covers the body. */
export async function request(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: unknown,
  timeoutMs = TIMEOUT_MS,
): Promise<Answer> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(`${serverUrl}/v1/${path}`, {
      method,
      credentials: 'omit',
      // The page's own address can name a riding.
      referrerPolicy: 'no-referrer',
      signal: controller.signal,
      ...(method === 'GET' && documentRequestOptions),
      ...(body !== undefined && {
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
    });
    const answer = { status: response.status, body: parsed(await response.text()) };
    return response.ok ? { ok: true, headers: response.headers, ...answer } : { ok: false, ...answer };
  } catch {
    return { ok: false, status: null, body: undefined };
  } finally {
    clearTimeout(timer);
  }
}
