import {createInMemoryBilling} from './FakeBilling';

it.each([
  ['success', 'purchased'],
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
  ['unavailable', 'unavailable'],
] as const)(
  'answers the outcome %s with the status %s',
  async (outcome, expected) => {
    const billing = createInMemoryBilling();
    billing.billingOutcome = outcome;

    expect((await billing.purchase()).status).toBe(expected);
  },
);

it('rejects a purchase for the outcome error', async () => {
  const billing = createInMemoryBilling();
  billing.billingOutcome = 'error';

  await expect(billing.purchase()).rejects.toThrow('Simulated failure');
});

it('restores nothing before a purchase', async () => {
  expect(await createInMemoryBilling().restore()).toEqual({status: 'notFound'});
});

it('restores the token of the last purchase', async () => {
  const billing = createInMemoryBilling();
  const purchase = await billing.purchase();

  expect(await billing.restore()).toEqual({...purchase, status: 'restored'});
});

it('reports a pending purchase only after it is approved', async () => {
  const billing = createInMemoryBilling();
  billing.billingOutcome = 'pending';
  await billing.purchase();
  expect(await billing.currentEntitlement()).toBeNull();

  billing.billingOutcome = 'success';

  expect(await billing.currentEntitlement()).toEqual({
    productId: 'pinfolio_plus_monthly',
    purchaseToken: expect.stringMatching(/^fake-purchase-[0-9a-f-]{36}$/),
  });
});
