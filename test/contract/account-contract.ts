import { randomUUID } from 'node:crypto';

import { createCredentials } from '@/test/api/test-account';

import { createInsert, createJob, matchError, type ContractClient } from './contract-client';
import { OPERATIONS } from './openapi';

export function describeAccounts(anonymous: ContractClient): void {
  async function requestLinkToken(email: string) {
    await anonymous.send('POST /auth/magic', { email });
    return anonymous.server.getMagicLinkToken(email);
  }

  test.each(OPERATIONS.filter((operation) => operation.requiresToken))(
    '$method $path requires a token',
    async ({ method, path }) => {
      const response = await anonymous.send(`${method} ${path.replace('{id}', randomUUID())}`);

      expect(response).toEqual(matchError(401, 'unauthorized'));
    },
  );

  test.each(['/healthz', '/terms', '/privacy', '/delete-account'])('GET %s is public', async (path) => {
    expect((await anonymous.send(`GET ${path}`)).status).toBe(200);
  });

  describe('signup and login', () => {
    test('signup normalises the email and stores the preferences', async () => {
      const { email, password } = createCredentials();
      const request = { email: ` ${email.toUpperCase()} `, password, units: 'imperial' };

      expect(await anonymous.send('POST /auth/signup', request)).toMatchObject({
        status: 201,
        body: { user: { email, units: 'imperial', fractionDenominator: 16, isEmailVerified: false } },
      });
    });

    test.each([
      ['invalid_email', { email: 'no-at-sign' }],
      ['invalid_password', { password: '1234567' }],
      ['invalid_password', { password: 'é'.repeat(37) }],
      ['invalid_request', { units: 'cubits' }],
    ])('signup gives %s for %j', async (code, values) => {
      const response = await anonymous.send('POST /auth/signup', { ...createCredentials(), ...values });

      expect(response).toEqual(matchError(400, code));
    });

    test('a body that is not JSON is refused', async () => {
      expect(await anonymous.send('POST /auth/login', '{')).toEqual(matchError(400, 'invalid_request'));
    });

    test('an email signs up once', async () => {
      const credentials = createCredentials();
      await anonymous.signUp(credentials);

      expect(await anonymous.send('POST /auth/signup', credentials)).toEqual(matchError(409, 'email_taken'));
    });

    test('a wrong password and an unknown email get the same answer', async () => {
      const credentials = createCredentials();
      await anonymous.signUp(credentials);

      const wrongPassword = await anonymous.send('POST /auth/login', {
        ...credentials,
        password: 'incorrect',
      });

      expect(wrongPassword).toEqual(matchError(401, 'invalid_credentials'));
      expect(await anonymous.send('POST /auth/login', createCredentials())).toEqual(wrongPassword);
    });

    test('logout revokes only its own session', async () => {
      const credentials = createCredentials();
      const first = await anonymous.signUp(credentials);
      const second = anonymous.withToken((await anonymous.send('POST /auth/login', credentials)).body.token);

      await first.send('POST /auth/logout');

      expect((await first.send('GET /account')).status).toBe(401);
      expect((await second.send('GET /account')).status).toBe(200);
    });
  });

  describe('magic links', () => {
    test('a link survives its page being opened, and creates an account without a password', async () => {
      const { email } = createCredentials();
      const token = await requestLinkToken(email);

      const page = await anonymous.send(`GET /auth/magic?token=${token}`);
      const { body } = await anonymous.send('POST /auth/magic/verify', { token });

      expect(page.body.toString()).toContain(`storypole://magic?token=${token}`);
      expect(body.user).toMatchObject({ email, hasPassword: false, isEmailVerified: true });
    });

    test('a link works once', async () => {
      const token = await requestLinkToken(createCredentials().email);
      await anonymous.send('POST /auth/magic/verify', { token });

      expect(await anonymous.send('POST /auth/magic/verify', { token })).toEqual(
        matchError(410, 'magic_link_used'),
      );
    });

    test('an unknown token is invalid', async () => {
      const response = await anonymous.send('POST /auth/magic/verify', { token: 'unknown' });

      expect(response).toEqual(matchError(400, 'magic_link_invalid'));
    });

    test('the first proof of an email removes the sessions and password of whoever signed up', async () => {
      const credentials = createCredentials();
      const unproven = await anonymous.signUp(credentials);

      await anonymous.send('POST /auth/magic/verify', { token: await requestLinkToken(credentials.email) });

      expect((await unproven.send('GET /account')).status).toBe(401);
      expect((await anonymous.send('POST /auth/login', credentials)).status).toBe(401);
    });

    test('a proof from a session of the account keeps that session and the password', async () => {
      const credentials = createCredentials();
      const user = await anonymous.signUp(credentials);

      await user.send('POST /auth/magic/verify', { token: await requestLinkToken(credentials.email) });

      expect((await user.send('GET /account')).body).toMatchObject({
        hasPassword: true,
        isEmailVerified: true,
      });
    });

    test('a session from a link resets the password without the current one', async () => {
      const { email, password } = createCredentials();
      const user = await anonymous.signUp({ email, password });
      const { body } = await user.send('POST /auth/magic/verify', { token: await requestLinkToken(email) });

      await anonymous.withToken(body.token).send('PUT /account/password', { password: 'replacement' });

      expect((await anonymous.send('POST /auth/login', { email, password: 'replacement' })).status).toBe(200);
    });
  });

  describe('the account', () => {
    test('preferences are stored', async () => {
      const user = await anonymous.signUp();
      const preferences = { units: 'imperial', fractionDenominator: 8 };

      await user.send('PUT /account/preferences', preferences);

      expect((await user.send('GET /account')).body).toMatchObject(preferences);
    });

    test.each([
      ['current_password_required', undefined],
      ['current_password_incorrect', 'incorrect'],
    ])('changing the password gives %s', async (code, currentPassword) => {
      const user = await anonymous.signUp();

      const response = await user.send('PUT /account/password', { password: 'replacement', currentPassword });

      expect(response).toEqual(matchError(403, code));
    });

    test('deletion leaves nothing for a new account with the same email', async () => {
      const credentials = createCredentials();
      const user = await anonymous.signUp(credentials);
      await user.push(createInsert('jobs', createJob()));

      await user.send('DELETE /account');

      expect((await user.send('GET /sync/pull')).status).toBe(401);
      expect(await (await anonymous.signUp(credentials)).pullTable('jobs')).toEqual([]);
    });
  });
}
