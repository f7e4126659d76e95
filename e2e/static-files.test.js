const { expect, test } = require('./support/fixtures');

async function getBundleHeaders(request) {
  const html = await (await request.get('/')).text();
  const [bundlePath] = html.match(/\/_expo\/[^"]+\.js/);
  return (await request.get(bundlePath)).headers();
}

test('a bundle is compressed @desktop', async ({ request }) => {
  expect(await getBundleHeaders(request)).toMatchObject({ 'content-encoding': 'br' });
});

test('a bundle is cached as immutable @desktop', async ({ request }) => {
  expect((await getBundleHeaders(request))['cache-control']).toContain('immutable');
});

test('index.html is revalidated on every load @desktop', async ({ request }) => {
  const response = await request.get('/orders');
  expect(response.headers()['cache-control']).toBe('no-cache');
});

test('a bundle of an earlier release is a 404, not index.html @desktop', async ({ request }) => {
  const response = await request.get('/_expo/static/js/web/index-0.js');
  expect(response.status()).toBe(404);
});
