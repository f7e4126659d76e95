// Serializes a route table request. Any part of it may have been mutated to any JSON value.
const REQUEST_TIMEOUT_MS = 30_000;

const toText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** Leaves "%" unescaped, so that a value can hold a malformed escape sequence. */
const toUrlText = (value) =>
  encodeURIComponent(toText(value).toWellFormed()).replaceAll('%25', '%');

/** HTTP cannot carry control characters in a header. */
const toHeaderText = (value) =>
  Buffer.from(toText(value).replace(/\p{Cc}/gu, '')).toString('latin1');

/** An array value repeats its parameter. */
function encodeFields(fields) {
  const pairs = [];
  for (const [name, value] of Object.entries(fields ?? {})) {
    for (const item of [value].flat()) pairs.push(`${toUrlText(name)}=${toUrlText(item)}`);
  }
  return pairs.join('&');
}

function encodeBody({ rawBody, file, form, body }) {
  if (rawBody) return new Blob([rawBody.content], { type: rawBody.type });
  if (form) return new Blob([encodeFields(form)], { type: 'application/x-www-form-urlencoded' });
  if (file) {
    const content = Buffer.isBuffer(file.content) ? file.content : toText(file.content);
    const formData = new FormData();
    formData.append(toText(file.field), new Blob([content]), toText(file.name));
    return formData;
  }
  if (body === undefined) return undefined;
  return new Blob([JSON.stringify(body)], { type: 'application/json' });
}

/** Sends `request` to `route` with the access token of `caller`, if any. Returns `{ status, text }`. */
async function sendRequest(keyway, route, request, caller) {
  const [method, pathPattern] = route.name.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (match, name) => toUrlText(request.params[name]));
  const headers = caller ? { Authorization: `Bearer ${caller.token}` } : {};
  for (const [name, value] of Object.entries(request.headers ?? {})) {
    headers[name] = toHeaderText(value);
  }
  const response = await fetch(`${keyway.url}/api${path}?${encodeFields(request.query)}`, {
    method,
    headers,
    body: encodeBody(request),
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}

module.exports = { sendRequest };
