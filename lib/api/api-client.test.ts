import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getAdapter } from 'axios';

import { createMemoryServer } from '@/dev/memory-server/memory-server';
import { createMemoryApiClient } from '@/test/api/memory-transport';
import { getValue, signUpTestAccount } from '@/test/api/test-account';

import { createApiClient, type ApiTransport } from './api-client';

describe('failures', () => {
  let server: Server;

  async function connectTo(listener: RequestListener, transport?: ApiTransport) {
    server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createApiClient({
      baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      transport,
    });
  }

  const respondWith = (status: number, body: string, headers = {}) =>
    connectTo((_request, response) => response.writeHead(status, headers).end(body));

  afterEach(() => server.close().closeAllConnections());

  test.each([
    [200, '<html>Accept the terms</html>', { kind: 'unreachable' }],
    [200, '{"rows":[null],"cursor":1,"hasMore":false,"headVersion":1}', { kind: 'unreachable' }],
    [401, '<html>Proxy login</html>', { kind: 'unreachable' }],
    [502, 'Bad gateway', { kind: 'unreachable' }],
    [413, '<html>Too large</html>', { kind: 'server', code: 'body_too_large' }],
    [401, '{"code":"unauthorized","message":""}', { kind: 'unauthorized' }],
    [401, '{"code":"invalid_credentials","message":""}', { kind: 'server', code: 'invalid_credentials' }],
  ])('status %i with %s gives %j', async (status, body, error) => {
    const api = await respondWith(status, body);

    expect(await api.pullRows({})).toMatchObject({ ok: false, error });
  });

  test('the 200 of a captive portal does not count as a deleted account', async () => {
    const api = await respondWith(200, '');

    expect(await api.deleteAccount()).toMatchObject({ ok: false, error: { kind: 'unreachable' } });
  });

  test('a 429 carries Retry-After', async () => {
    const api = await respondWith(429, '{"code":"rate_limited","message":""}', { 'Retry-After': '30' });

    expect(await api.getAccount()).toMatchObject({ error: { retryAfterSeconds: 30 } });
  });

  test('a dropped connection is unreachable', async () => {
    const api = await connectTo((request) => request.socket.destroy());

    expect(await api.getAccount()).toMatchObject({ error: { kind: 'unreachable', isTimeout: false } });
  });

  test('a request times out after 15 s', async () => {
    const adapter = jest.fn((config) => getAdapter('http')({ ...config, timeout: 10 }));
    const api = await connectTo(() => undefined, { adapter });

    expect(await api.getAccount()).toMatchObject({ error: { kind: 'unreachable', isTimeout: true } });
    expect(adapter.mock.calls[0]?.[0].timeout).toBe(15_000);
  });
});

test('each account and billing method reaches its route', async () => {
  const onMagicLink = jest.fn();
  const anonymous = createMemoryApiClient(createMemoryServer({ onMagicLink }));
  const { api, credentials, user } = await signUpTestAccount(anonymous);

  await getValue(api.requestMagicLink(user.email));
  await getValue(api.verifyMagicLink({ token: onMagicLink.mock.calls[0][0].token }));
  await getValue(api.updatePreferences({ units: 'imperial', fractionDenominator: 8 }));
  await getValue(api.setPassword({ password: 'replacement', currentPassword: credentials.password }));
  await getValue(api.startTrial());
  await getValue(api.submitPurchase({ store: 'play', token: 'fake:yearly:1' }));
  await getValue(api.logOut());
  const session = await getValue(anonymous.logIn({ email: user.email, password: 'replacement' }));
  const signedIn = anonymous.withToken(session.token);

  expect(await getValue(signedIn.getAccount())).toMatchObject({ units: 'imperial', isEmailVerified: true });
  expect(await getValue(signedIn.getEntitlement())).toMatchObject({ tier: 'pro' });
});
