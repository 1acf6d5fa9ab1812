import dayjs from 'dayjs';

const GRACE_PERIOD_DAYS = 7;

export type EntitlementStatus = 'none' | 'active' | 'grace' | 'expired';

export interface Entitlement {
  status: EntitlementStatus;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

/** An `active` status becomes `grace` at `expiresAt`, and `expired` after the grace period. */
export function applyGracePeriod(
  entitlement: Entitlement,
  currentDate: Date,
): Entitlement {
  const {status, expiresAt} = entitlement;
  if (
    status !== 'active' ||
    expiresAt === null ||
    currentDate < new Date(expiresAt)
  ) {
    return entitlement;
  }
  return {
    ...entitlement,
    status: currentDate < getGraceEndDate(expiresAt) ? 'grace' : 'expired',
  };
}

export function getGraceEndDate(expiresAt: string): Date {
  return dayjs(expiresAt)
    .add(GRACE_PERIOD_DAYS * 24, 'hour')
    .toDate();
}

export function unlocksPaidFeatures(status: EntitlementStatus): boolean {
  return status === 'active' || status === 'grace';
}
