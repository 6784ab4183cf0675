import { randomUUID } from 'node:crypto';

import { matchError, type ContractClient } from './contract-client';

export function describeBilling(anonymous: ContractClient): void {
  let user: ContractClient;
  const createPurchase = () => ({ store: 'play', token: `fake:yearly:${randomUUID()}` });

  beforeEach(async () => {
    user = await anonymous.signUp();
  });

  test('the trial lasts 14 days', async () => {
    const { body } = await user.send('POST /billing/trial');

    expect(body).toMatchObject({ tier: 'trial', plan: 'none', status: 'active', isTrialAvailable: false });
    expect((Date.parse(body.trialEndsAt) - Date.parse(body.checkedAt)) / 86_400_000).toBeCloseTo(14, 2);
  });

  test('the trial starts once', async () => {
    await user.send('POST /billing/trial');

    expect(await user.send('POST /billing/trial')).toEqual(matchError(409, 'trial_unavailable'));
  });

  test('a purchase grants Pro', async () => {
    const { body } = await user.send('POST /billing/purchases', createPurchase());

    expect(body).toMatchObject({ tier: 'pro', plan: 'yearly', store: 'play', isTrialAvailable: false });
  });

  test('a forged purchase is refused', async () => {
    const response = await user.send('POST /billing/purchases', { store: 'play', token: 'forged' });

    expect(response).toEqual(matchError(422, 'purchase_invalid'));
  });

  test('a purchase belongs to one account', async () => {
    const purchase = createPurchase();
    await user.send('POST /billing/purchases', purchase);

    const response = await (await anonymous.signUp()).send('POST /billing/purchases', purchase);

    expect(response).toEqual(matchError(409, 'purchase_owned_by_another_account'));
  });

  test.each([
    ['app-store', { signedPayload: 'unsigned' }],
    ['play', { message: { data: 'e30=' } }],
  ])('an unsigned %s notification is refused', async (store, body) => {
    const response = await anonymous.send(`POST /billing/notifications/${store}`, body);

    expect(response).toEqual(matchError(400, 'notification_invalid'));
  });

  test.each([
    [{ tier: 'free' }, { tier: 'free', status: 'active', isTrialAvailable: true }],
    [
      { tier: 'free', status: 'expired' },
      { tier: 'free', status: 'expired', isTrialAvailable: false },
    ],
    [
      { tier: 'trial', trialEndsAt: '2026-01-01T00:00:00.000Z' },
      { tier: 'free', status: 'expired' },
    ],
    [{ tier: 'pro' }, { tier: 'pro', plan: 'monthly', store: 'app_store' }],
    [
      { tier: 'pro', periodEndsAt: '2026-01-01T00:00:00.000Z' },
      { tier: 'free', plan: 'none', store: null },
    ],
    [
      { tier: 'pro', status: 'canceled' },
      { tier: 'pro', status: 'canceled' },
    ],
    [
      { tier: 'free', status: 'past_due' },
      { tier: 'free', plan: 'monthly', status: 'past_due' },
    ],
  ])('PUT /dev/entitlement with %j gives %j', async (request, expected) => {
    await user.send('PUT /dev/entitlement', request);

    expect((await user.send('GET /entitlement')).body).toMatchObject(expected);
  });
}
