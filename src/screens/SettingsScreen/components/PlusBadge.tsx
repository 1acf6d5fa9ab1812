import {Badge} from '@/components/Badge';
import {useHasPlan} from '@/hooks/entitlement';

/** Marks a row that leads to the paywall. */
export function PlusBadge() {
  return useHasPlan() ? null : <Badge label="Plus" isAccented />;
}
