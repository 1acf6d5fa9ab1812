import {applyGracePeriod} from './entitlement';

const ENTITLEMENT = {
  productId: 'plus',
  expiresAt: '2026-02-09T12:00:00Z',
  lastCheckedAt: '2026-02-01T12:00:00Z',
};

it.each([
  ['2026-02-09T11:59:59Z', 'active'],
  ['2026-02-09T12:00:00Z', 'grace'],
  ['2026-02-16T11:59:59Z', 'grace'],
  ['2026-02-16T12:00:00Z', 'expired'],
])(
  'at %s, ages a plan that was active until 9 February to %s',
  (currentTime, expected) => {
    const {status} = applyGracePeriod(
      {...ENTITLEMENT, status: 'active'},
      new Date(currentTime),
    );

    expect(status).toBe(expected);
  },
);

it('gives no grace once the server has reported the entitlement as expired', () => {
  const {status} = applyGracePeriod(
    {...ENTITLEMENT, status: 'expired'},
    new Date('2026-02-10T12:00:00Z'),
  );

  expect(status).toBe('expired');
});
