import type {BillingService} from '@/services/BillingService';

import {createFakeBilling} from '../../FakeBilling';
import type {SettingsGetter} from '../previewSettings';
import {updateSettings} from '../settingsStore';
import {simulateFault} from './simulateFault';

/** FakeBilling with its state in the preview settings, so a purchase survives a restart. */
export function createFakeBillingService(
  getSettings: SettingsGetter,
): BillingService {
  const billing = createFakeBilling(getSettings, purchaseToken =>
    updateSettings({purchaseToken}),
  );
  const simulateRequest = () => simulateFault(getSettings, 'billingRequests');
  return {
    getProduct: () => simulateRequest().then(billing.getProduct),
    purchase: () => simulateRequest().then(billing.purchase),
    restore: () => simulateRequest().then(billing.restore),
    currentEntitlement: billing.currentEntitlement,
  };
}
