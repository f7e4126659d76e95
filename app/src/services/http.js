import { SERVER_URL } from './serverAddress';

const TIMEOUT_MS = 12_000;

/** A failed call. `status` is 0 when no answer came; the rest of the server's reply is in `body`. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.body = body;
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}

const noAnswer = () =>
  new ApiError(0, {
    code: 'unreachable',
    message: 'We could not reach Keyway. Check your connection and try again.',
  });

/** The full address of a path that the server gave, such as a picture's. */
export const serverUrl = (path) => SERVER_URL + path;

function queryString(query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().flatMap((value) => (value === '' ? [] : [[name, String(value)]])),
  );
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

const READERS = {
  json: async (response) => (await response.json()).data,
  bytes: async (response) => new Uint8Array(await response.arrayBuffer()),
};

/** One request. Resolves to `{ data, etag }`, with no data for a 304. Throws an ApiError. */
export async function send(
  method,
  path,
  { query, body, token, headers, signal, read = 'json', timeoutMs = TIMEOUT_MS } = {},
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  const isJson = body !== undefined && !(body instanceof FormData);

  try {
    const response = await fetch(serverUrl(`/api${path}${queryString(query)}`), {
      method,
      credentials: 'include',
      signal: controller.signal,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const etag = response.headers.get('ETag');
    if (response.status === 304) return { etag };
    if (response.ok) return { data: await READERS[read](response), etag };
    const failure = await response.json();
    throw failure.success === false ? new ApiError(response.status, failure) : noAnswer();
  } catch (error) {
    // A page from a proxy or a Wi-Fi portal is not our server's refusal, so it counts as no answer.
    throw error instanceof ApiError ? error : noAnswer();
  } finally {
    clearTimeout(timer);
  }
}
