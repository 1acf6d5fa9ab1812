import {Badge} from '@/components/Badge';
import {useIsEntitled} from '@/hooks/entitlement';

/** Marks a row that leads to the paywall. */
export function PlusBadge() {
  return useIsEntitled() ? null : <Badge label="Plus" isAccented />;
}
